const POLL_INTERVAL_MS = 1000;
const STALE_TIMEOUT_MS = 3000;

/**
 * Requests a live reading now and every second, and returns the function that stops it. An interval in which the
 * previous request is still pending is skipped. `onStale` is called when a reading has had no successor for 3 s.
 */
export function startPolling(client, { onReading, onError, onStale }) {
    const controller = new AbortController();
    const { signal } = controller;
    let isRequestPending = false;
    let staleTimerId;

    function handleReading(reading) {
        clearTimeout(staleTimerId);
        staleTimerId = setTimeout(onStale, STALE_TIMEOUT_MS);
        onReading(reading);
    }

    const createResultHandler = (handleResult) => (result) => {
        isRequestPending = false;
        if (!signal.aborted) {
            handleResult(result);
        }
    };

    function requestReading() {
        if (!isRequestPending) {
            isRequestPending = true;
            client.readLiveReading({ signal }).then(createResultHandler(handleReading), createResultHandler(onError));
        }
    }

    const pollTimerId = setInterval(requestReading, POLL_INTERVAL_MS);
    requestReading();

    return function stopPolling() {
        clearInterval(pollTimerId);
        clearTimeout(staleTimerId);
        controller.abort();
    };
}
