import { estimateRemainingS } from './estimateRemainingS';

test('extrapolates the rate so far and rounds up', () => {
    expect(estimateRemainingS({ completedCount: 1000, remainingCount: 2100, elapsedMs: 2000 })).toBe(5);
});

test('gives no estimate before anything is transferred', () => {
    expect(estimateRemainingS({ completedCount: 0, remainingCount: 2100, elapsedMs: 2000 })).toBeNull();
});
