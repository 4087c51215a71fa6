import { assertNotAborted, createCancellationError } from '../../utils/abort';
import { isWindowedCommand, MAX_WINDOW_SIZE } from '../protocol/commands';
import { createFrameDecoder } from '../protocol/frame';
import { createAbortRegistry } from './abortRegistry';
import { LinkRequest } from './LinkRequest';
import { createRequestWindow } from './requestWindow';
import { createStaleResponseGuard } from './staleResponseGuard';
import { TransportError } from './transport';

/**
 * Exchanges requests and responses over one transport connection. It decides when a request may enter the request
 * window, which then owns its timeouts and resends.
 */
export class BleLink {
    /** How many archive page or firmware chunk requests may be pending at once. */
    windowSize = 1;
    /** The error that requests reject with once the link is closed; null until then. */
    closeError = null;

    #onClose;
    #connection = null;
    #window = null;
    #windowCommand = null;
    #waitingRequests = [];
    #abortRegistry = createAbortRegistry((request) => this.#cancelRequest(request));
    #guard = createStaleResponseGuard();
    #admissionTimerId = null;
    #decoder = createFrameDecoder({
        onFrame: (command, payload) => this.#window?.handleFrame(command, payload),
        onBadCrc: () => this.#window?.retryOldestRequest(),
    });

    /** @param {(error: Error) => void} onClose Called once when the link is lost or fails; never for `disconnect`. */
    constructor(onClose) {
        this.#onClose = onClose;
    }

    /** @param {import('./transport').Transport} transport */
    async connect(transport, bleId, { signal, refreshGatt }) {
        this.#connection = await transport.connect(bleId, {
            signal,
            refreshGatt,
            onData: this.#decoder.pushBytes,
            onDisconnect: (error) => this.#failLink(error),
        });
        this.#window = createRequestWindow({
            connection: this.#connection,
            onError: (error) => this.#failLink(error),
            onRelease: (request, isAnswered) => {
                this.#guard.recordRelease(request, isAnswered);
                this.#admitRequests();
            },
        });
    }

    /**
     * Resolves with the device's response, whatever its status; with "busy" only after the busy timeout.
     *
     * @param {number} command
     * @param {Uint8Array | (() => Uint8Array)} payload A function is called for each attempt.
     * @param {AbortSignal} [signal]
     * @returns {Promise<import('./LinkRequest').LinkResponse>}
     */
    sendRequest(command, payload, signal) {
        return new Promise((resolve, reject) => {
            assertNotAborted(signal);
            this.assertOpen();
            const onSettle = this.#abortRegistry.removeRequest;
            const request = new LinkRequest({ command, payload, signal, resolve, reject, onSettle });
            this.#abortRegistry.addRequest(request);
            this.#waitingRequests.push(request);
            this.#admitRequests();
        });
    }

    assertOpen() {
        if (this.closeError) {
            throw this.closeError;
        }
    }

    setWindowSize(deviceWindowSize) {
        this.windowSize = Math.max(1, Math.min(deviceWindowSize, MAX_WINDOW_SIZE));
    }

    refreshMtu() {
        return this.#connection.refreshMtu();
    }

    setHighPriority(isHigh) {
        return this.#connection.setHighPriority(isHigh);
    }

    /** Closes the link; pending and later requests reject with `link_lost`. Idempotent; never rejects. */
    async disconnect() {
        if (!this.closeError) {
            this.#rejectRequests(new TransportError('link_lost', 'link was closed by the app'));
        }
        await this.#connection?.disconnect();
    }

    #admitRequests() {
        this.#clearAdmissionTimer();
        while (this.#waitingRequests.length > 0 && this.#canAdmit(this.#waitingRequests[0])) {
            const { command } = this.#waitingRequests[0];
            const needsBarrier = this.#guard.canReceiveLateResponse(command);
            const delayMs = needsBarrier ? 0 : this.#guard.getDuplicateDelayMs(command);
            if (delayMs > 0) {
                this.#admissionTimerId ??= setTimeout(() => this.#admitRequests(), delayMs);
                return;
            }
            const request = needsBarrier ? this.#guard.createBarrierRequest() : this.#waitingRequests.shift();
            this.#windowCommand = request.command;
            this.#window.addRequest(request);
        }
    }

    #canAdmit({ command, signal }) {
        // Requests that share a signal are cancelled one by one, and each frees a slot that the others must not take.
        if (signal?.aborted) {
            return false;
        }
        const slotCount = command === this.#windowCommand && isWindowedCommand(command) ? this.windowSize : 1;
        return this.#window.getRequestCount() < slotCount;
    }

    #cancelRequest(request) {
        request.reject(createCancellationError());
        if (this.#waitingRequests.includes(request)) {
            this.#waitingRequests = this.#waitingRequests.filter((other) => other !== request);
            this.#admitRequests();
        } else {
            this.#window.handleCancellation(request);
        }
    }

    #clearAdmissionTimer() {
        if (this.#admissionTimerId !== null) {
            clearTimeout(this.#admissionTimerId);
            this.#admissionTimerId = null;
        }
    }

    #rejectRequests(error) {
        this.closeError = error;
        this.#clearAdmissionTimer();
        this.#decoder.clearBuffer();
        this.#window?.close(error);
        this.#waitingRequests.splice(0).forEach((request) => request.reject(error));
    }

    // `onClose` runs synchronously, and so before any handler of the rejected promises.
    #failLink(error) {
        if (!this.closeError) {
            this.#rejectRequests(error);
            this.disconnect();
            this.#onClose(error);
        }
    }
}
