import { createValueScale, getValueTicks } from './chartScales';

const BAND = { min: -1200, max: -850 };

function createScale(values, options) {
    const points = values.map((value) => ({ value }));
    return createValueScale({ points, series: [{ key: 'value' }], minValueSpan: 1, height: 100, ...options });
}

test('plots a more negative value higher when inverted', () => {
    const scale = createScale([-1400, -700], { isInverted: true });

    expect(scale(-1400)).toBeLessThan(scale(-700));
});

test.each([
    ['empty', []],
    ['unmeasured', [null]],
    ['flat', [3, 3]],
])('gives an %s series a domain with a height', (_, values) => {
    const [min, max] = createScale(values).domain();

    expect(max).toBeGreaterThan(min);
});

test('keeps the band inside the plot when every value is outside it', () => {
    const [min] = createScale([-600], { band: BAND }).domain();

    expect(min).toBeLessThan(BAND.min);
});

test("labels the band's limits and no value between them", () => {
    const ticks = getValueTicks(createScale([-1400], { band: BAND }), BAND);

    expect(ticks.filter((value) => value >= BAND.min && value <= BAND.max)).toEqual([-850, -1200]);
});
