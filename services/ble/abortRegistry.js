/**
 * Calls `onAbort` for each registered request whose signal aborts. The requests of a transfer share a signal, which
 * gets one listener instead of one for each request.
 *
 * @param {(request: { signal?: AbortSignal }) => void} onAbort
 */
export function createAbortRegistry(onAbort) {
    const entriesBySignal = new Map();

    function addSignal(signal) {
        const requests = new Set();
        const handleAbort = () => requests.forEach((request) => onAbort(request));
        entriesBySignal.set(signal, { requests, handleAbort });
        signal.addEventListener('abort', handleAbort);
    }

    return {
        addRequest(request) {
            if (request.signal && !entriesBySignal.has(request.signal)) {
                addSignal(request.signal);
            }
            entriesBySignal.get(request.signal)?.requests.add(request);
        },
        removeRequest(request) {
            const entry = entriesBySignal.get(request.signal);
            if (entry?.requests.delete(request) && entry.requests.size === 0) {
                entriesBySignal.delete(request.signal);
                request.signal.removeEventListener('abort', entry.handleAbort);
            }
        },
    };
}
