import { rejectOnAbort, rejectOnTimeout, waitMs } from './abort';

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());

test('rejects a pending promise when the signal aborts', async () => {
    const controller = new AbortController();
    const result = rejectOnAbort(createPendingPromise(), controller.signal);

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('rejects a resolved promise when the signal is already aborted', async () => {
    await expect(rejectOnAbort(Promise.resolve(1), AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
});

test('clears the timer of an aborted wait', async () => {
    await Promise.allSettled([waitMs(1000, AbortSignal.abort())]);

    expect(jest.getTimerCount()).toBe(0);
});

test('rejects a pending promise at the timeout', async () => {
    const result = rejectOnTimeout(createPendingPromise(), 500, () => new Error('timed out'));

    jest.advanceTimersByTime(500);

    await expect(result).rejects.toThrow('timed out');
});

test('clears the timeout when the promise settles first', async () => {
    await rejectOnTimeout(Promise.resolve(), 500, () => new Error('timed out'));

    expect(jest.getTimerCount()).toBe(0);
});
