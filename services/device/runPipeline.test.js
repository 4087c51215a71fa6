import { observePromise } from '../../test/fakes/scriptedLink';
import { waitMs } from '../../utils/abort';
import { runPipeline } from './runPipeline';

const createRange = (length) => Array.from({ length }, (_, index) => index);

/** Starts a pipeline with a window of 4, whose requests resolve with their index. */
function startPipeline({ requestCount = 1000, getDelayMs = () => 10, failingIndex, onResult, signal }) {
    const requestSignals = [];
    const results = [];
    const pipeline = runPipeline({
        requestCount,
        windowSize: 4,
        async sendRequest(index, options) {
            requestSignals.push(options.signal);
            await waitMs(getDelayMs(index), options.signal);
            if (index === failingIndex) {
                throw new Error('request failed');
            }
            return index;
        },
        consumeResult(result) {
            results.push(result);
            return onResult?.();
        },
        signal,
    });
    return { requestSignals, results, outcome: observePromise(pipeline) };
}

beforeEach(() => jest.useFakeTimers());

test.each([0, 1, 50])('consumes %i results in order, whatever order they arrive in', async (requestCount) => {
    const { results, outcome } = startPipeline({ requestCount, getDelayMs: (index) => (index * 37) % 100 });

    await jest.runAllTimersAsync();

    expect(results).toEqual(createRange(requestCount));
    expect(outcome).toHaveProperty('value');
});

test('keeps at most windowSize requests pending', async () => {
    const { requestSignals } = startPipeline({});

    await jest.advanceTimersByTimeAsync(9);

    expect(requestSignals).toHaveLength(4);
});

test('keeps the other slots busy while the first request is late', async () => {
    const { requestSignals } = startPipeline({ getDelayMs: (index) => (index === 0 ? 2000 : 10) });

    await jest.advanceTimersByTimeAsync(100);

    expect(requestSignals).toHaveLength(4 + 10 * 3);
});

test('sends at most 256 requests ahead of a slow consumer', async () => {
    const { requestSignals } = startPipeline({ onResult: () => waitMs(60_000) });

    await jest.advanceTimersByTimeAsync(59_000);
    expect(requestSignals).toHaveLength(1 + 256);
    await jest.runAllTimersAsync();
    expect(requestSignals).toHaveLength(1000);
});

test('consumes the results before a failed request, then throws its error', async () => {
    const { results, outcome } = startPipeline({ failingIndex: 6, getDelayMs: (index) => (index === 5 ? 500 : 10) });

    await jest.runAllTimersAsync();

    expect(results).toEqual(createRange(6));
    expect(outcome.error.message).toBe('request failed');
});

test('cancels the pending requests when the consumer throws', async () => {
    const { requestSignals, outcome } = startPipeline({ onResult: () => Promise.reject(new Error('disk full')) });

    await jest.advanceTimersByTimeAsync(10);

    expect(outcome.error.message).toBe('disk full');
    expect(requestSignals.at(-1).aborted).toBe(true);
});

test('an abort cancels the pending requests', async () => {
    const controller = new AbortController();
    const { outcome } = startPipeline({ signal: controller.signal });

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome.error.code).toBe('cancelled');
    expect(jest.getTimerCount()).toBe(0);
});

test('an abort waits for the running consumer, and consumes nothing more', async () => {
    const controller = new AbortController();
    const { results, outcome } = startPipeline({ signal: controller.signal, onResult: () => waitMs(100) });
    await jest.advanceTimersByTimeAsync(50);

    controller.abort();

    await jest.advanceTimersByTimeAsync(59);
    expect(outcome).toEqual({});
    await jest.advanceTimersByTimeAsync(1);
    expect(outcome.error.code).toBe('cancelled');
    expect(results).toEqual([0]);
});
