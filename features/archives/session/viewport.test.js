import { getChartBounds, getSpanMs, transformViewport } from './viewport';
import { createTimedColumns } from '../../../test/support/archiveColumns';

const BOUNDS = { startMs: 0, endMs: 1000, minSpanMs: 100 };

test.each([
    ['keeps the focal time fixed', { scale: 2, focalFraction: 0.25 }, [250, 450]],
    ['zooms in no further than minSpanMs', { scale: 50 }, [350, 450]],
    ['zooms out no further than the bounds', { scale: 0.01 }, [0, 1000]],
    ['moves by a fraction of its width', { shiftFraction: 0.5 }, [400, 800]],
    ['keeps its width at the bounds', { shiftFraction: -3 }, [0, 400]],
])('the viewport %s', (_, change, [startMs, endMs]) => {
    expect(transformViewport({ startMs: 200, endMs: 600 }, BOUNDS, change)).toEqual({ startMs, endMs });
});

test('the bounds of a single record have a width', () => {
    expect(getSpanMs(getChartBounds(createTimedColumns([0])))).toBeGreaterThan(0);
});
