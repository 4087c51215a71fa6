import { createDeadlineTimer } from './deadlineTimer';

beforeEach(() => jest.useFakeTimers({ now: 10_000_000 }));

test('expires once, the full duration after the last restart', () => {
    const expiryTimesMs = [];
    const timer = createDeadlineTimer(200, () => expiryTimesMs.push(Date.now()));

    timer.restart();
    jest.advanceTimersByTime(150);
    timer.restart();
    jest.runAllTimers();

    expect(expiryTimesMs).toEqual([10_000_350]);
});

test('expires on time when the clock is set back', () => {
    const onExpire = jest.fn();
    createDeadlineTimer(200, onExpire).restart();

    jest.setSystemTime(0);
    jest.advanceTimersByTime(200);

    expect(onExpire).toHaveBeenCalledTimes(1);
});
