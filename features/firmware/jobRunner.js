import { getJobErrorInfo, isJobUnconfirmed, MIN_BATTERY_PCT } from './firmwareJob';
import { getFirmwareRelation } from './firmwareVersion';
import { transferImage } from './transferImage';
import { assertNotAborted } from '../../utils/abort';

/** Takes a `FirmwareJob` through its stages, logs its result, and passes each new value of it to `onChange`. */
export function createJobRunner({ job: initialJob, file, connection, changeLog, onChange }) {
    const { beginChanges, finishChange } = changeLog.getState();
    const isCurrentClient = (client) => connection.getState().client === client;
    let job = initialJob;

    function updateJob(fields) {
        job = { ...job, ...fields };
        onChange(job);
    }

    async function failJob(error) {
        // An unconfirmed job's log entry stays unverified.
        if (job.changeId && !isJobUnconfirmed({ error })) {
            await finishChange(job.changeId, { result: 'failed', errorCode: error.code });
        }
        updateJob({ state: 'failed', failedStage: job.state, error });
    }

    /** Ends the job by the image that the device reports on a connection after the finish command. */
    async function verifyImage({ info }) {
        const storedValue = info.firmwareVersion;
        if (getFirmwareRelation(file, info) === 'identical') {
            await finishChange(job.changeId, { result: 'ok', storedValue });
            updateJob({ state: 'done', failedStage: null, error: null });
        } else {
            const isOldImage = storedValue === job.fromVersion && info.imageCrc32 === job.fromImageCrc32;
            const error = isOldImage
                ? { code: 'firmware_not_installed' }
                : { code: 'firmware_unexpected_image', details: { version: storedValue } };
            await finishChange(job.changeId, { result: 'mismatch', storedValue, errorCode: error.code });
            updateJob({ state: 'failed', failedStage: 'rebooting', error });
        }
    }

    async function runStages(client, signal) {
        const { batteryPct } = await client.readLiveReading({ signal });
        updateJob({ batteryPct });
        if (batteryPct < MIN_BATTERY_PCT) {
            await failJob({ code: 'firmware_battery_low', details: { batteryPct, minBatteryPct: MIN_BATTERY_PCT } });
            return;
        }
        const [change] = await beginChanges(job.deviceSerial, [
            { field: 'firmware', oldValue: job.fromVersion, newValue: job.toVersion },
        ]);

        updateJob({ state: 'transferring', changeId: change.id });
        await transferImage(client, file, { signal, onProgress: updateJob });
        assertNotAborted(signal);

        updateJob({ state: 'verifying' });
        const nextClient = await connection.getState().rebootDevice(async () => {
            await client.finishFirmware(file.imageCrc32);
            // `finishFirmware` also resolves when the link closes before the acknowledgement.
            updateJob({ state: 'rebooting', isFinishAcknowledged: isCurrentClient(client) });
        });
        await verifyImage(nextClient);
    }

    /** Runs the whole job. An error fails the job and is thrown again, for the connection store to report. */
    async function installImage(client, signal) {
        client.setHighPriority(true);
        try {
            await runStages(client, signal);
        } catch (error) {
            await failJob(getJobErrorInfo(error, job.state));
            throw error;
        } finally {
            // After a reboot or a link loss, the next connection starts at the default priority.
            if (isCurrentClient(client)) {
                client.setHighPriority(false);
            }
        }
    }

    return { installImage, verifyImage };
}
