import { getTableLayout } from './tableLayout';

const VOLT_TEXTS = { onMv: ['−1,350'], offMv: ['−1,350'], outV: ['12,45'], outA: ['3,82'], acV: ['18,40'] };

function createLayout(availableWidth, fontScale) {
    return getTableLayout({ extremeTexts: VOLT_TEXTS, hasYear: false, availableWidth, fontScale });
}

test.each([
    [320, 1],
    [360, 1],
    [360, 1.3],
    [390, 1.3],
])('fits six columns in volts into %i points at font scale %d', (availableWidth, fontScale) => {
    expect(createLayout(availableWidth, fontScale).width).toBe(availableWidth);
});

test('moves the alert icon under the value only when they do not fit side by side', () => {
    expect([360, 320].map((availableWidth) => createLayout(availableWidth, 1).isInline)).toEqual([true, false]);
});

test('grows wider than the screen instead of clipping a value', () => {
    expect(createLayout(320, 1.3).width).toBeGreaterThan(320);
});
