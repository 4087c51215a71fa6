import { throttleProgress } from './throttleProgress';

test.each([
    [199, false, 0],
    [199, true, 1],
    [200, false, 1],
    [-60_000, false, 1],
])(
    'after the clock moves by %i ms, a report with isImmediate %s gives %i calls',
    (elapsedMs, isImmediate, callCount) => {
        jest.useFakeTimers();
        const onProgress = jest.fn();
        const reportProgress = throttleProgress(onProgress);

        jest.setSystemTime(Date.now() + elapsedMs);
        reportProgress({ readCount: 20 }, { isImmediate });

        expect(onProgress).toHaveBeenCalledTimes(callCount);
    },
);
