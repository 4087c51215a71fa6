import { getFirmwareRelation } from './firmwareVersion';
import { getErrorInfo } from '../../utils/errors';
import { translateError } from '../../utils/translateError';

export const MIN_BATTERY_PCT = 30;

/** The states of a running job, in order. It ends in `done` or `failed`. */
export const JOB_STAGES = ['validating', 'transferring', 'verifying', 'rebooting'];

const REJECTION_CODES_BY_STAGE = { transferring: 'firmware_refused', verifying: 'firmware_verification_failed' };

/** @typedef {ReturnType<typeof createFirmwareJob>} FirmwareJob */
export function createFirmwareJob(id, file, deviceInfo) {
    return {
        id,
        deviceSerial: deviceInfo.serial,
        model: file.model,
        fileName: file.name,
        fromVersion: deviceInfo.firmwareVersion,
        fromImageCrc32: deviceInfo.imageCrc32,
        toVersion: file.version,
        relation: getFirmwareRelation(file, deviceInfo),
        bytesTotal: file.imageLength,
        bytesSent: 0,
        remainingS: null,
        batteryPct: null,
        /** The change log entry, which exists once the checks have passed. */
        changeId: null,
        isFinishAcknowledged: false,
        state: 'validating',
        failedStage: null,
        /** @type {import('../../utils/errors').ErrorInfo | null} */
        error: null,
    };
}

export function isJobRunning(job) {
    return JOB_STAGES.includes(job?.state);
}

/** From `verifying` on, the finish command is sent and the device decides which image it runs. */
export function isJobCancellable(job) {
    return job?.state === 'validating' || job?.state === 'transferring';
}

/** Returns true when the device was told to reboot and has not been seen since, so that its image is unknown. */
export function isJobUnconfirmed(job) {
    return job?.error?.code === 'firmware_unconfirmed';
}

/** Returns true when a job has failed and the device is known to run `fromVersion`. */
export function hasOldFirmware(job) {
    return job.state === 'failed' && !isJobUnconfirmed(job) && job.error.code !== 'firmware_unexpected_image';
}

/** @returns {'pending' | 'active' | 'complete' | 'unacknowledged' | 'failed'} */
export function getStageStatus({ state, failedStage, isFinishAcknowledged }, stage) {
    if (state === 'done') {
        return 'complete';
    }
    const currentStage = failedStage ?? state;
    if (stage === currentStage) {
        return failedStage ? 'failed' : 'active';
    }
    if (JOB_STAGES.indexOf(stage) > JOB_STAGES.indexOf(currentStage)) {
        return 'pending';
    }
    return stage === 'verifying' && !isFinishAcknowledged ? 'unacknowledged' : 'complete';
}

/** Returns the `ErrorInfo` that says what `error` means for a job in `stage`. */
export function getJobErrorInfo(error, stage) {
    const errorInfo = getErrorInfo(error);
    if (stage === 'rebooting') {
        return { code: 'firmware_unconfirmed' };
    }
    if (errorInfo.code === 'device_rejected' && stage in REJECTION_CODES_BY_STAGE) {
        return { code: REJECTION_CODES_BY_STAGE[stage] };
    }
    return errorInfo;
}

/** Returns an ended job's result as a toast: `type`, `title` and `message`. */
export function describeJobResult({ error, toVersion }, t) {
    if (!error) {
        return {
            type: 'success',
            title: t('firmware.done.title'),
            message: t('firmware.done.message', { version: toVersion }),
        };
    }
    if (error.code === 'cancelled') {
        return { type: 'info', title: t('firmware.cancelled.title'), message: t('firmware.cancelled.message') };
    }
    return { type: 'error', ...translateError(error, t) };
}
