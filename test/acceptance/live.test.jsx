import { screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { THEMES } from '../../constants/theme';
import LiveScreen from '../../features/live/LiveScreen';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import {
    advanceTimeMs,
    applyExternalChange,
    openTab,
    pressButton,
    renderApp,
    scanAndConnect,
} from '../support/appHarness';

jest.mock('expo-haptics');

const { colors } = THEMES.dark;
const EVERY_POLL = { command: COMMAND.LIVE_READING, count: Infinity };
const VALUES = { onMv: -1342, offMv: -1018, outV: 12.45, outA: 3.82, acV: 2.1, batteryPct: 86, tempC: 11.4 };

const getCard = (name) => within(screen.getByTestId(`live-${name}`));

async function setLiveValues(device, overrides) {
    device.setLiveOverrides({ ...VALUES, ...overrides });
    await advanceTimeMs(1000);
}

async function renderLive(overrides) {
    const environment = await renderApp();
    environment.device.setLiveOverrides({ ...VALUES, ...overrides });
    await scanAndConnect(environment.device);
    return environment;
}

/** Returns the mounted elements that `action` re-rendered, which shows in a new props object. */
async function findRerenderedElements(action) {
    const getElements = () => screen.UNSAFE_root.findAll(() => true);
    const previousProps = new Set(getElements().map(({ props }) => props));
    await action();
    return getElements().filter(({ props }) => !previousProps.has(props));
}

test('acceptance check 4: the ON card follows each new reading and has an alarm badge outside its limits', async () => {
    const { device } = await renderApp();
    device.setConfig({ onMinMv: -1200, onMaxMv: -850 });
    await scanAndConnect(device);

    for (const [onMv, expectedText] of [
        [-702, '−702'],
        [-701, '−701'],
        [-700, '−700'],
    ]) {
        await setLiveValues(device, { onMv });
        expect(getCard('onMv').getByText(expectedText)).toBeOnTheScreen();
    }

    expect(getCard('onMv').getByText('Out of limits')).toBeOnTheScreen();
    expect(getCard('offMv').queryByText('Out of limits')).toBeNull();
});

test('shows the seven values, their limits and the assessment', async () => {
    await renderLive();

    expect(screen.getByLabelText(/^ON potential, −1342 mV, .*−1600 to −950$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^OFF potential, −1018 mV, .*−1200 to −850$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Output voltage, 12.45 V')).toBeOnTheScreen();
    expect(screen.getByLabelText('Output current, 3.82 A')).toBeOnTheScreen();
    expect(screen.getByLabelText('AC induced voltage, 2.10 V, Limit 15.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery, 86%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Temperature, 11.4 °C')).toBeOnTheScreen();
    expect(screen.getByTestId('live-status')).toHaveTextContent(/^Protected168\smV marginIR drop324\smV/);
});

test("the chart's time axis starts at the first reading until there are 5 minutes of them", async () => {
    await renderLive();

    await advanceTimeMs(15_000);

    expect(getCard('chart').getAllByText(/^\d\d:\d\d:\d\d$/)[0]).toHaveTextContent(/^09:41:0[23]$/);
});

test('gives hints but no assessment when OFF is not measured', async () => {
    await renderLive({ onMv: 310, offMv: null, outA: 0 });

    expect(getCard('onMv').getByText('+310')).toBeOnTheScreen();
    expect(getCard('status').getByText('OFF not measured')).toBeOnTheScreen();
    expect(screen.getByText('Check for reversed leads or stray current.')).toBeOnTheScreen();
    expect(screen.getByText('Check the anode cable and the anode bed.')).toBeOnTheScreen();
});

test.each([
    ['no reading for 3 s', (device) => device.forceStatus(STATUS.BUSY, EVERY_POLL), 'Waiting for a reading'],
    ['refused polls', (device) => device.forceStatus(STATUS.REJECTED, EVERY_POLL), 'The device refused the request'],
    ['Pause', () => pressButton('Pause'), 'Paused'],
    ['link loss', (device) => applyExternalChange(device.powerOff), 'Reconnecting'],
])('dims the values and shows their age and the reason after %s', async (_, interruptReadings, expectedReason) => {
    const { device } = await renderLive();

    await interruptReadings(device);
    await advanceTimeMs(4000);
    await advanceTimeMs(3000);

    expect(getCard('onMv').getByText('−1342')).toHaveStyle({ color: colors.textSecondary });
    expect(getCard('onMv').getByText(/^[78]\ss old$/)).toBeOnTheScreen();
    expect(getCard('status').getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByText('Protected')).toBeNull();
});

test('shows current values again after Resume', async () => {
    const { device } = await renderLive();
    await pressButton('Pause');
    await setLiveValues(device, { onMv: -1300 });

    await pressButton('Resume');

    expect(getCard('onMv').getByText('−1300')).toHaveStyle({ color: colors.textPrimary });
});

test('keeps the values and the shock hazard warning, with the reason, when the connection fails', async () => {
    const { simulator } = await renderLive({ acV: 15 });

    await applyExternalChange(() => simulator.setBluetoothState('bluetooth_off'));

    expect(getCard('status').getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(getCard('onMv').getByText('−1342')).toBeOnTheScreen();
    expect(screen.getByText('Shock hazard')).toBeOnTheScreen();
});

test('says that a download holds the readings', async () => {
    const { device } = await renderLive();
    device.forceStatus(STATUS.BUSY, { command: COMMAND.ARCHIVE_COUNT, count: Infinity });
    await openTab('Archives');

    await pressButton('Download');
    await openTab('Live');

    expect(getCard('status').getByText(/^An archive download is in progress/)).toBeOnTheScreen();
});

test('offers to find a device after Disconnect', async () => {
    await renderLive();

    await pressButton('Disconnect');

    expect(screen.getByRole('button', { name: 'Find a device' })).toBeOnTheScreen();
    expect(screen.queryByText('−1342')).toBeNull();
});

test('shows no reading or chart of the previous device while it waits for the first reading', async () => {
    const { simulator } = await renderLive();
    const otherDevice = simulator.devices[1];
    otherDevice.forceStatus(STATUS.BUSY, EVERY_POLL);

    await openTab('Home');
    await scanAndConnect(otherDevice);

    expect(screen.getByText('No reading yet')).toBeOnTheScreen();
    expect(getCard('onMv').getByText('—')).toBeOnTheScreen();
    expect(screen.getByLabelText(/ON potential has no readings/)).toBeOnTheScreen();
});

test('announces a new hazard and alarm once with a haptic, and no ordinary reading', async () => {
    const { device } = await renderLive();
    jest.clearAllMocks();

    await setLiveValues(device, { acV: 3 });
    await setLiveValues(device, { acV: 18 });
    await setLiveValues(device, { acV: 19 });
    await openTab('Home');
    await openTab('Live');

    expect(getCard('acV').getByText('Alarm')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        ['Shock hazard. Alarm: AC induced voltage is out of limits'],
    ]);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('shows a new hazard on another tab as a toast, until Live opens', async () => {
    const { device } = await renderLive();
    await openTab('Home');

    await setLiveValues(device, { acV: 18 });
    expect(screen.getByText(/^18\.00\sV AC/)).toBeOnTheScreen();
    await openTab('Live');

    expect(screen.getAllByText('Shock hazard')).toHaveLength(1);
});

test('a new reading re-renders nothing while another tab is in front', async () => {
    const { device } = await renderLive();
    await openTab('Device');
    await advanceTimeMs(2000);

    const elements = await findRerenderedElements(() => setLiveValues(device, { onMv: -1300 }));

    expect(elements.map(({ type }) => type)).toEqual([]);
});

test('a new reading re-renders only the Live screen while it is in front', async () => {
    const { device } = await renderLive();

    const elements = await findRerenderedElements(() => setLiveValues(device, { onMv: -1300 }));

    const liveElements = new Set(screen.UNSAFE_getByType(LiveScreen).findAll(() => true));
    expect(elements.length).toBeGreaterThan(0);
    expect(elements.filter((element) => !liveElements.has(element)).map(({ type }) => type)).toEqual([]);
});
