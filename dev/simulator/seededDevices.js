/** @type {import('./deviceState').DeviceDefinition[]} */
export const SEEDED_DEVICES = [
    // Healthy.
    { serial: 'CP-240117', rssi: -54, config: { siteName: 'Gebze KM 42' } },
    // Under-protected, with a clock that is 5 minutes behind.
    {
        serial: 'CP-230377',
        rssi: -67,
        firmwareVersion: '2.2.0',
        batteryPct: 64,
        clockOffsetS: -300,
        recordCount: 5760,
        meanValues: { onMv: -1030, offMv: -790, outV: 8.2, outA: 1.46, acV: 3.4, tempC: 16 },
        config: { siteName: 'Korfez KM 18' },
        archiveEvents: [{ start: -1500, length: 5600, outputRatio: 1.8 }],
    },
    // Hazardous AC voltage and a low battery.
    {
        serial: 'CP-240093',
        rssi: -76,
        batteryPct: 25,
        recordCount: 1344,
        meanValues: { onMv: -1290, offMv: -965, outV: 18.6, outA: 6.15, acV: 18.4, tempC: 21 },
        config: { siteName: 'Dilovasi TR-2' },
    },
    // A year of records with excursions, a gap and a period of continuous output.
    {
        serial: 'CP-231208',
        rssi: -85,
        batteryPct: 72,
        recordCount: 100_000,
        meanValues: { onMv: -1335, offMv: -990, outV: 14.1, outA: 4.55, acV: 4.8, tempC: 14 },
        config: { siteName: 'Hereke Vana 7', archiveIntervalMin: 5 },
        archiveEvents: [
            { start: 14_200, length: 860, outputRatio: 0.35 },
            { start: 33_500, length: 420, outputRatio: 1.75 },
            { start: 48_000, gapS: 6 * 86_400 },
            { start: 61_300, length: 580, isOffUnmeasured: true },
            { start: 77_777, length: 1, outputRatio: 0.2 },
            { start: 93_400, length: 310, outputRatio: 0 },
            { start: 98_900, length: 70, outputRatio: 0.45 },
        ],
    },
];
