import { fireEvent, screen, within } from '@testing-library/react-native';

import {
    advanceTimeMs,
    applyExternalChange,
    getBanner,
    openTab,
    pressButton,
    pressControl,
    renderApp,
    renderConnectedApp,
    restartApp,
    scanAndConnect,
} from '../support/appHarness';
import { createSamples } from '../support/archiveRecords';
import { readSharedReport } from '../support/reportText';

const READING = { onMv: -1350, offMv: -980, outV: 12.45, outA: 3.82, acV: 2.1, tempC: 18 };
const DEVICES = [
    { serial: 'CP-240117', config: { siteName: 'Gebze KM 42' }, liveOverrides: READING },
    {
        serial: 'CP-230377',
        config: { siteName: 'Korfez KM 18' },
        clockOffsetS: -300,
        liveOverrides: { ...READING, offMv: -790 },
    },
    { serial: 'CP-240093', config: { siteName: 'Dilovasi TR-2' }, liveOverrides: { ...READING, acV: 18.4 } },
];

const getRecentDevices = () => within(screen.getByTestId('recent-devices'));

async function visitDevice(device) {
    await scanAndConnect(device);
    await openTab('Home');
}

async function downloadArchive(device) {
    device.replaceArchive(createSamples(200, (position) => position < 50 && { offMv: -800 }));
    await openTab('Archives');
    await pressButton('Download');
    await advanceTimeMs(3000);
    await openTab('Home');
}

async function setClock() {
    await pressButton(/Clock drift/);
    await pressButton('Set to phone time');
    await advanceTimeMs(4000);
    await openTab('Home');
}

test("after three visits and a restart, the day's report holds each site's values, problems first", async () => {
    const environment = await renderApp({ devices: DEVICES });
    const [protectedDevice, underProtectedDevice, hazardousDevice] = environment.simulator.devices;
    await visitDevice(protectedDevice);
    await downloadArchive(protectedDevice);
    await visitDevice(underProtectedDevice);
    underProtectedDevice.setLiveOverrides({ ...READING, offMv: -840 });
    await setClock();
    await visitDevice(hazardousDevice);
    await pressButton(/Add a note/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Earthing strap is loose.');

    await restartApp(environment);
    expect(screen.getByRole('button', { name: /3 visits/ })).toHaveTextContent(/3 need attention/);
    await pressButton('Share day report');

    const { fileName, overview, sites } = readSharedReport(environment.printer);
    expect(fileName).toBe('Katovolt_2027-01-08.pdf');
    expect(overview).toMatch(/8 Jan 2027 .* Visited by Field Engineer .* Criteria OFF −850 mV to −1200 mV/);
    expect(overview).toContain(
        '1 Dilovasi TR-2 CP-240093 09:41 −1350 −980 18.40 Protected Shock hazard ' +
            '2 Korfez KM 18 CP-230377 09:41 −1350 −840 2.10 Under-protected 10 mV to the criterion ' +
            '3 Gebze KM 42 CP-240117 09:41 −1350 −980 2.10 Protected Excursions in the archive',
    );
    expect(sites[0]).toContain('Note Earthing strap is loose.');
    expect(sites[1]).toContain('As found 09:41 −1350 −790 560 12.45 3.82 2.10 86 18.0 Under-protected');
    expect(sites[1]).toContain('As left 09:41 −1350 −840 510 12.45 3.82 2.10 86 18.0 Under-protected');
    expect(sites[1]).toMatch(/Device is 5 min behind .* Clock drift −300 s 0 s Verified/);
    expect(sites[2]).toMatch(/Archive · 200 records .* Protected 150 75.0% Under-protected 50 25.0%/);
    expect(sites[2]).toContain('OFF potential (mV) −980 −935 −800');
});

test('a recent device shows its last assessment with its date, and connects in two taps', async () => {
    const environment = await renderConnectedApp({ devices: [DEVICES[1]] });
    await restartApp(environment);
    expect(getRecentDevices().getByRole('button')).toHaveTextContent(/Today 09:41.*Under-protected/);

    await pressButton(/Korfez KM 18/, getRecentDevices());
    await pressButton('Connect');
    await advanceTimeMs(3000);

    expect(screen).toHavePathname('/live');
});

test('the site search ignores case and Turkish diacritics', async () => {
    const { simulator } = await renderApp({ devices: DEVICES });
    await visitDevice(simulator.devices[0]);
    await visitDevice(simulator.devices[2]);
    await pressButton('See all');

    fireEvent.changeText(screen.getByLabelText('Site name or serial'), 'DİLOVASI');
    await advanceTimeMs(300);

    expect(screen.getByRole('button', { name: /Dilovasi TR-2/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Gebze KM 42/ })).toBeNull();
});

test("a site's page opens its archive while Bluetooth is off", async () => {
    const { device, simulator } = await renderConnectedApp({ devices: DEVICES });
    await downloadArchive(device);
    await applyExternalChange(() => simulator.setBluetoothState('bluetooth_off'));

    await pressButton(/Gebze KM 42/, getRecentDevices());
    await pressControl('radio', 'Archives');
    await pressButton(/200.records/);

    expect(screen.getByRole('radio', { name: 'Summary' })).toBeOnTheScreen();
});

test('Forget device warns about pairing mode, disconnects and removes the device from Home', async () => {
    await renderConnectedApp({ devices: DEVICES });
    await openTab('Home');
    await pressButton(/Gebze KM 42/, getRecentDevices());

    await pressButton('Forget device');
    expect(screen.getByText(/put the device in pairing mode again/)).toBeOnTheScreen();
    await pressButton('Forget');

    expect(screen).toHavePathname('/');
    expect(getBanner().getByText('Not connected')).toBeOnTheScreen();
    expect(screen.queryByTestId('recent-devices')).toBeNull();
});

test("an earlier day's report is reachable from Home", async () => {
    const environment = await renderConnectedApp({ devices: DEVICES });
    await pressButton('Disconnect');
    jest.setSystemTime(Date.now() + 86_400_000);
    await restartApp(environment);

    await pressButton('All days');
    await pressButton(/Yesterday/);
    await pressButton('Share day report');

    expect(readSharedReport(environment.printer).fileName).toBe('Katovolt_2027-01-08.pdf');
});
