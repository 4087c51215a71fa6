import { createDeadlineTimer } from '../../utils/deadlineTimer';
import { isFirmwareCommand, readCorrelation, RESPONSE_FLAG, STATUS } from '../protocol/commands';
import { createFrameWriter } from './frameWriter';
import { LinkError } from './linkError';

const RESPONSE_TIMEOUT_MS = 2000;
const MAX_ATTEMPT_COUNT = 3;
const BUSY_RESEND_DELAY_MS = 500;
const BUSY_TIMEOUT_MS = 10_000;
const FIRMWARE_BUSY_TIMEOUT_MS = 40_000;

/** @typedef {import('./LinkRequest').LinkRequest} LinkRequest */

/**
 * Holds the requests in progress: writes them, matches their responses and resends them.
 *
 * @param {object} options
 * @param {import('./transport').TransportConnection} options.connection
 * @param {(request: LinkRequest, isAnswered: boolean) => void} options.onRelease `request` has left the window.
 * @param {(error: Error) => void} options.onError The link is unusable; the owner calls `close`.
 */
export function createRequestWindow({ connection, onRelease, onError }) {
    /** @type {LinkRequest[]} Oldest first, which is the order in which the device answers. */
    const pendingRequests = [];
    /** @type {Map<LinkRequest, number>} The timer of each request that waits after a busy response. */
    const busyTimerIds = new Map();
    const responseTimer = createDeadlineTimer(RESPONSE_TIMEOUT_MS, handleResponseTimeout);
    const writer = createFrameWriter({ connection, takeFrame, onFrameWritten: handleFrameWritten, onError });
    let timedRequest = null;
    let writingRequest = null;

    function takeFrame() {
        writingRequest = pendingRequests.find((request) => request.writeState === 'queued');
        try {
            return writingRequest?.startAttempt() ?? null;
        } catch (error) {
            writingRequest.reject(error);
            releaseRequest(writingRequest, false);
            return takeFrame();
        }
    }

    function handleFrameWritten() {
        if (writingRequest.writeState === 'writing') {
            writingRequest.writeState = 'written';
            updateResponseTimer();
        }
    }

    /** The timeout runs only for the oldest request, once it is written; the others wait for their turn. */
    function updateResponseTimer() {
        const request = pendingRequests[0]?.writeState === 'written' ? pendingRequests[0] : null;
        if (!request) {
            responseTimer.stop();
        } else if (request !== timedRequest) {
            responseTimer.restart();
        }
        timedRequest = request;
    }

    function addRequest(request) {
        request.writeState = 'queued';
        pendingRequests.push(request);
        writer.startWriting();
    }

    function removeRequest(request) {
        if (busyTimerIds.has(request)) {
            clearTimeout(busyTimerIds.get(request));
            busyTimerIds.delete(request);
        } else {
            pendingRequests.splice(pendingRequests.indexOf(request), 1);
            updateResponseTimer();
        }
    }

    function releaseRequest(request, isAnswered) {
        removeRequest(request);
        onRelease(request, isAnswered);
    }

    function resendRequest(request) {
        removeRequest(request);
        addRequest(request);
    }

    function retryOldestRequest() {
        const request = pendingRequests[0];
        if (!request || request.writeState === 'queued') {
            return;
        }
        request.hasUnansweredAttempt = true;
        if (request.isSettled) {
            releaseRequest(request, false);
        } else if (request.attemptCount < MAX_ATTEMPT_COUNT) {
            resendRequest(request);
        } else {
            onError(new LinkError(`command 0x${request.command.toString(16)} failed ${MAX_ATTEMPT_COUNT} attempts`));
        }
    }

    function handleResponseTimeout() {
        // Cancelled requests share one timeout, so that a cancelled transfer delays the next request only once.
        const retryCount = pendingRequests.findIndex((request) => !request.isSettled);
        retryOldestRequests(retryCount === -1 ? pendingRequests.length : Math.max(retryCount, 1));
    }

    function retryOldestRequests(requestCount) {
        for (let index = 0; index < requestCount; index += 1) {
            retryOldestRequest();
        }
    }

    function shouldResendAfterBusy(request) {
        request.firstBusyAtMs ??= Date.now();
        const timeoutMs = isFirmwareCommand(request.command) ? FIRMWARE_BUSY_TIMEOUT_MS : BUSY_TIMEOUT_MS;
        // The absolute value keeps the wait bounded when the phone's clock is set back.
        return !request.isSettled && Math.abs(Date.now() - request.firstBusyAtMs) + BUSY_RESEND_DELAY_MS <= timeoutMs;
    }

    function handleResponse(request, payload) {
        if (payload[0] === STATUS.BUSY && shouldResendAfterBusy(request)) {
            removeRequest(request);
            request.attemptCount = 0;
            const timerId = setTimeout(() => resendRequest(request), BUSY_RESEND_DELAY_MS);
            busyTimerIds.set(request, timerId);
        } else {
            request.resolve(payload);
            releaseRequest(request, true);
        }
    }

    function handleFrame(responseCommand, payload) {
        // This status echoes a command byte that may itself be corrupt, so it is not matched.
        if (payload[0] === STATUS.BAD_CRC) {
            retryOldestRequest();
            return;
        }
        const command = responseCommand ^ RESPONSE_FLAG;
        const correlation = readCorrelation(command, payload, 1);
        const index = pendingRequests.findIndex(
            (other) => other.command === command && other.correlation === correlation,
        );
        if (index === -1) {
            return;
        }
        const request = pendingRequests[index];
        // The older requests were lost, unless this response may answer an attempt that preceded them.
        if (!request.hasUnansweredAttempt) {
            retryOldestRequests(index);
        }
        // A retry that exhausts its attempts closes the window.
        if (pendingRequests.includes(request)) {
            handleResponse(request, payload);
        }
    }

    return {
        addRequest,
        handleFrame,
        retryOldestRequest,
        getRequestCount: () => pendingRequests.length + busyTimerIds.size,

        /** A cancelled request with an attempt in flight keeps its slot and consumes the response. */
        handleCancellation(request) {
            if (request.writeState === 'queued' || busyTimerIds.has(request)) {
                releaseRequest(request, false);
            }
        },

        /** Rejects every request with `error` and stops all timers. */
        close(error) {
            writer.stop();
            for (const request of [...pendingRequests, ...busyTimerIds.keys()]) {
                removeRequest(request);
                request.reject(error);
            }
        },
    };
}
