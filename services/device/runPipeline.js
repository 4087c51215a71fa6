import { assertNotAborted } from '../../utils/abort';

// About 1.5 s of archive pages on the fastest link: enough to cover a resend, a busy response or a disk write.
const MAX_UNCONSUMED_COUNT = 256;

/**
 * Sends the requests `0` to `requestCount - 1`, keeps `windowSize` of them pending, and consumes their results in order.
 *
 * Any response frees a slot, so a resent request does not stall the others. Sending pauses while 256 results are
 * unconsumed. When a request fails, the results before it are consumed, the later requests are cancelled and its error
 * is thrown. The promise never settles while `consumeResult` is running.
 *
 * @template Result
 * @param {object} options
 * @param {number} options.requestCount
 * @param {number} options.windowSize The client's `info.windowSize`.
 * @param {(index: number, options: { signal: AbortSignal }) => Promise<Result>} options.sendRequest Passes `options`
 *     on to the client's method.
 * @param {(result: Result, index: number) => void | Promise<void>} options.consumeResult Throws to end the transfer.
 * @param {AbortSignal} [options.signal]
 */
export async function runPipeline({ requestCount, windowSize, sendRequest, consumeResult, signal }) {
    const controller = new AbortController();
    const requestOptions = { signal: controller.signal };
    const unconsumedResults = [];
    let sentCount = 0;
    let pendingCount = 0;
    let isSending = true;

    function fillWindow() {
        while (
            isSending &&
            sentCount < requestCount &&
            pendingCount < windowSize &&
            unconsumedResults.length < MAX_UNCONSUMED_COUNT
        ) {
            const result = sendRequest(sentCount, requestOptions);
            sentCount += 1;
            pendingCount += 1;
            unconsumedResults.push(result);
            result.then(handleResponse, stopSending);
        }
    }

    function handleResponse() {
        pendingCount -= 1;
        fillWindow();
    }

    function stopSending() {
        isSending = false;
    }

    function cancelRequests() {
        stopSending();
        controller.abort();
    }

    signal?.addEventListener('abort', cancelRequests);
    try {
        for (let index = 0; index < requestCount; index += 1) {
            assertNotAborted(signal);
            fillWindow();
            await consumeResult(await unconsumedResults.shift(), index);
        }
    } finally {
        signal?.removeEventListener('abort', cancelRequests);
        cancelRequests();
    }
}
