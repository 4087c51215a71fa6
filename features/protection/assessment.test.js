import { assessReading, calculateProtectedPercent, DEFAULT_CRITERIA } from './assessment';

const HEALTHY_READING = { onMv: -1342, offMv: -1018, outV: 12.45, outA: 3.82, acV: 2.1 };

const assessValues = (values) => assessReading({ ...HEALTHY_READING, ...values }, DEFAULT_CRITERIA);

test.each([
    [-849, 'underProtected'],
    [-850, 'protected'],
    [-1200, 'protected'],
    [-1201, 'overProtected'],
    [null, 'notMeasured'],
])('assesses offMv %s as %s', (offMv, expectedStatus) => {
    expect(assessValues({ offMv }).status).toBe(expectedStatus);
});

test('uses the given criteria', () => {
    expect(assessReading(HEALTHY_READING, { minMv: -1200, maxMv: -1050 }).status).toBe('underProtected');
});

test.each([
    [-1018, 168],
    [-1150, 50],
    [-642, 208],
    [null, null],
])('measures the margin of offMv %s to the nearer limit', (offMv, expectedMarginMv) => {
    expect(assessValues({ offMv }).marginMv).toBe(expectedMarginMv);
});

test.each([
    [-1342, 324],
    [null, null],
])('calculates the IR drop for onMv %s', (onMv, expectedIrDropMv) => {
    expect(assessValues({ onMv }).irDropMv).toBe(expectedIrDropMv);
});

test.each([
    [14.99, false],
    [15, true],
    [null, false],
])('sets the shock hazard for acV %s to %s', (acV, expectedHazard) => {
    expect(assessValues({ acV }).hasShockHazard).toBe(expectedHazard);
});

test.each([
    [{ onMv: 0 }, []],
    [{ onMv: 1 }, ['polarity']],
    [{ outV: 1, outA: 0.04 }, ['anodeCircuit']],
    [{ outV: 1, outA: 0.05 }, []],
    [{ outV: 0.99, outA: 0.04 }, []],
    [{ outV: 0.1, outA: 0.04 }, []],
    [{ outV: 0.09, outA: 0.04 }, ['supply']],
    [{ outV: 0.09, outA: 0.05 }, []],
    [{ outV: null, outA: 0 }, []],
    [{ outV: 12, outA: null }, []],
])('gives %j the hints %j', (values, expectedHints) => {
    expect(assessValues(values).hints).toEqual(expectedHints);
});

describe('calculateProtectedPercent', () => {
    const NO_RECORDS = { protected: 0, underProtected: 0, overProtected: 0, notMeasured: 0 };

    test('stays below 100 with one failing record in 100,000', () => {
        expect(calculateProtectedPercent({ ...NO_RECORDS, protected: 99_999, overProtected: 1 })).toBe(99.9);
    });

    test('ignores unmeasured records', () => {
        expect(calculateProtectedPercent({ ...NO_RECORDS, protected: 5, notMeasured: 5 })).toBe(100);
    });

    test('returns null when no record is measured', () => {
        expect(calculateProtectedPercent({ ...NO_RECORDS, notMeasured: 5 })).toBeNull();
    });
});
