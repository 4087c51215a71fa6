import { indexAssessedVisits, searchDevices } from './sites';

const DEVICES = [
    { serial: 'CP-1', name: 'Igdir Sube' },
    { serial: 'CP-2', name: 'Körfez KM 18' },
    { serial: 'CP-3', name: 'İzmit RMS-A' },
    { serial: 'CP-240117', name: null },
];

test.each([
    ['ığdır şube', ['CP-1']],
    ['IĞDIR', ['CP-1']],
    ['korfez', ['CP-2']],
    [' 18  KÖRFEZ ', ['CP-2']],
    ['km18', ['CP-2']],
    ['İZMİT', ['CP-3']],
    ['izmit rms–a', ['CP-3']],
    ['cp240117', ['CP-240117']],
    ['null', []],
    ['.*', []],
    ['', ['CP-1', 'CP-2', 'CP-3', 'CP-240117']],
])('the query "%s" finds %j', (query, expectedSerials) => {
    expect(searchDevices(DEVICES, query).map(({ serial }) => serial)).toEqual(expectedSerials);
});

test('the last assessment comes from the newest visit that has a reading', () => {
    const visits = [null, { offMv: -800 }, { offMv: -900 }].map((lastReading) => ({
        deviceSerial: 'CP-1',
        lastReading,
    }));

    expect(indexAssessedVisits(visits).get('CP-1')).toBe(visits[1]);
});
