import { findNearestPoint } from './findNearestPoint';

const POINTS = [{ timeMs: 0 }, { timeMs: 100 }, { timeMs: 599, isGap: true }, { timeMs: 600 }];

test('skips a gap', () => {
    expect(findNearestPoint(POINTS, { startMs: 0, endMs: 600 }, 500)).toEqual({ timeMs: 600 });
});

test('skips a nearer point outside the range', () => {
    expect(findNearestPoint(POINTS, { startMs: 10, endMs: 600 }, 10)).toEqual({ timeMs: 100 });
});

test('returns null for a range without points', () => {
    expect(findNearestPoint(POINTS, { startMs: 200, endMs: 300 }, 250)).toBeNull();
});
