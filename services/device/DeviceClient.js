import { COMMAND } from '../protocol/commands';
import { encodeConfigTlvs } from '../protocol/configTlv';
import { ProtocolError } from '../protocol/protocolError';
import {
    EMPTY_PAYLOAD,
    encodeArchivePageRequest,
    encodeClockSetRequest,
    encodeFirmwareChunkRequest,
    encodeFirmwareFinishRequest,
} from '../protocol/requests';
import {
    decodeArchiveCountResponse,
    decodeArchivePageResponse,
    decodeClockReadResponse,
    decodeConfigReadResponse,
    decodeLiveReadingResponse,
} from '../protocol/responses';
import { DeviceError } from './deviceError';
import { sendCommand } from './sendCommand';

const MAX_CLOCK_READ_COUNT = 3;
const MAX_CLOCK_ROUND_TRIP_MS = 2000;

/**
 * An authenticated device, with one method for each command. `connectDevice` creates it.
 *
 * A method rejects with `device_rejected`, `device_busy`, `out_of_range`, `invalid_response` or `cancelled` while the
 * link stays up, and with the error that closed the link afterwards.
 */
export class DeviceClient {
    #link;

    /**
     * @param {import('../ble/BleLink').BleLink} link
     * @param {{ serial: string, model: string, firmwareVersion: string, imageCrc32: number, windowSize: number }} info
     */
    constructor(link, info) {
        this.#link = link;
        this.info = info;
    }

    /** Returns a sample with `batteryPct`, `tempC` and `alarmFlags`, whose bits are `ALARM_FLAG`. */
    async readLiveReading({ signal } = {}) {
        const { payload } = await sendCommand(this.#link, COMMAND.LIVE_READING, EMPTY_PAYLOAD, signal);
        return decodeLiveReadingResponse(payload);
    }

    /** @returns {Promise<{ recordCount: number, firstIndex: number, archiveId: number }>} */
    async readArchiveCount({ signal } = {}) {
        const { payload } = await sendCommand(this.#link, COMMAND.ARCHIVE_COUNT, EMPTY_PAYLOAD, signal);
        return decodeArchiveCountResponse(payload);
    }

    /**
     * Returns at most `count` samples from the absolute record index `offset`. Rejects with `out_of_range` when the
     * device does not hold that index.
     */
    async readArchivePage(offset, count, { signal } = {}) {
        const request = encodeArchivePageRequest(offset, count);
        const { payload } = await sendCommand(this.#link, COMMAND.ARCHIVE_PAGE, request, signal);
        const samples = decodeArchivePageResponse(payload);
        if (samples.length > count) {
            throw new ProtocolError('invalid_response', `sampleCount ${samples.length} exceeds count ${count}`);
        }
        return samples;
    }

    /** @returns {Promise<import('../protocol/configTlv').DeviceConfig>} */
    async readConfig({ signal } = {}) {
        const { payload } = await sendCommand(this.#link, COMMAND.CONFIG_READ, EMPTY_PAYLOAD, signal);
        return decodeConfigReadResponse(payload);
    }

    /** The device applies all of `changedFields` or none. An `out_of_range` error has `details.field`. */
    async writeConfig(changedFields, { signal } = {}) {
        await sendCommand(this.#link, COMMAND.CONFIG_WRITE, encodeConfigTlvs(changedFields), signal);
    }

    /**
     * Returns the device's clock, which it read between the phone times `requestedAtMs` and `respondedAtMs`.
     *
     * A resend or a suspension of the app widens that interval, which would hide a drift of the same size. The read is
     * therefore repeated until one takes at most 2 s, and rejects with `device_busy` when three in a row take longer.
     */
    async readClock({ signal } = {}) {
        for (let readCount = 0; readCount < MAX_CLOCK_READ_COUNT; readCount += 1) {
            const response = await sendCommand(this.#link, COMMAND.CLOCK_READ, EMPTY_PAYLOAD, signal);
            const { payload, requestedAtMs, respondedAtMs } = response;
            // The difference is negative after the phone's clock was set back.
            if (Math.abs(respondedAtMs - requestedAtMs) <= MAX_CLOCK_ROUND_TRIP_MS) {
                return { ...decodeClockReadResponse(payload), requestedAtMs, respondedAtMs };
            }
        }
        const message = `${MAX_CLOCK_READ_COUNT} clock reads each took over ${MAX_CLOCK_ROUND_TRIP_MS} ms`;
        throw new DeviceError('device_busy', message);
    }

    /** @param {() => { unixSeconds: number, utcOffsetMinutes: number }} getTime Called for each attempt. */
    async setClock(getTime, { signal } = {}) {
        await sendCommand(this.#link, COMMAND.CLOCK_SET, () => encodeClockSetRequest(getTime()), signal);
    }

    async startFirmware(headerBytes, { signal } = {}) {
        await sendCommand(this.#link, COMMAND.FIRMWARE_START, headerBytes, signal);
    }

    /** Sends the `FIRMWARE_CHUNK_LENGTH` bytes of `image` that start at `offset`. */
    async writeFirmwareChunk(image, offset, { signal } = {}) {
        await sendCommand(this.#link, COMMAND.FIRMWARE_CHUNK, encodeFirmwareChunkRequest(image, offset), signal);
    }

    /**
     * Makes the device verify the image and reboot. It may reboot without acknowledging, so this also resolves when the
     * link closes during the request. Only the `info` of the next connection shows which image runs.
     */
    async finishFirmware(imageCrc32, { signal } = {}) {
        this.#link.assertOpen();
        try {
            await sendCommand(this.#link, COMMAND.FIRMWARE_FINISH, encodeFirmwareFinishRequest(imageCrc32), signal);
        } catch (error) {
            if (error !== this.#link.closeError) {
                throw error;
            }
        }
    }

    /** Requests a short connection interval for a transfer. Best effort; never rejects. */
    setHighPriority(isHigh) {
        return this.#link.setHighPriority(isHigh);
    }

    /** Idempotent; never rejects. Pending requests reject with `link_lost`. */
    disconnect() {
        return this.#link.disconnect();
    }
}
