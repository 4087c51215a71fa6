import { readCorrelation } from '../protocol/commands';
import { encodeFrame } from '../protocol/frame';

/**
 * @typedef {object} LinkResponse
 * @property {number} status
 * @property {Uint8Array} payload Starts with the status.
 * @property {number} requestedAtMs
 * @property {number} respondedAtMs
 */

/** One request and its promise, across all of its attempts. */
export class LinkRequest {
    /** @type {'queued' | 'writing' | 'written'} The progress of the current attempt. */
    writeState = 'queued';
    /** The attempts since the last busy response. */
    attemptCount = 0;
    /** An attempt was given up without its response, which may therefore still arrive. */
    hasUnansweredAttempt = false;
    /** A settled request that is still in the window was cancelled. */
    isSettled = false;
    /** Null until the first attempt, so that no response matches an unsent request. */
    correlation = null;
    requestedAtMs = null;
    firstBusyAtMs = null;

    constructor({ command, payload, signal, resolve, reject, onSettle }) {
        this.command = command;
        this.payload = payload;
        this.signal = signal;
        this.resolvePromise = resolve;
        this.rejectPromise = reject;
        this.onSettle = onSettle;
    }

    /** Returns the frame to write. */
    startAttempt() {
        const payload = typeof this.payload === 'function' ? this.payload() : this.payload;
        const frame = encodeFrame(this.command, payload);
        this.correlation = readCorrelation(this.command, payload, 0);
        this.writeState = 'writing';
        this.attemptCount += 1;
        if (!this.hasUnansweredAttempt) {
            this.requestedAtMs = Date.now();
        }
        return frame;
    }

    resolve(payload) {
        this.markSettled();
        this.resolvePromise({
            status: payload[0],
            payload,
            requestedAtMs: this.requestedAtMs,
            respondedAtMs: Date.now(),
        });
    }

    reject(error) {
        this.markSettled();
        this.rejectPromise(error);
    }

    markSettled() {
        this.isSettled = true;
        this.onSettle?.(this);
    }
}
