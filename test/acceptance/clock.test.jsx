import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTimeMs, applyExternalChange, openTab, pressButton, renderConnectedApp } from '../support/appHarness';

const DRIFTING_DEVICE = { serial: 'CP-230377', clockOffsetS: -300, config: { siteName: 'Korfez KM 18' } };

const getDriftS = () => Number(screen.getByTestId('clock-drift').props.children.replace('−', '-'));

const getClockTimesS = () =>
    screen.getAllByText(/^\d\d:\d\d:\d\d$/).map(({ props }) => Date.parse(`1970-01-01T${props.children}Z`) / 1000);

/** Connects to a device that is 5 minutes behind, and follows Home's warning to the Clock screen. */
async function openClockFromWarning(role) {
    await renderConnectedApp({ role, devices: [DRIFTING_DEVICE] });
    await openTab('Home');
    await pressButton(/Clock drift/);
}

test('acceptance check 9: Set to phone time leaves a difference of at most 2 s and clears the warning', async () => {
    await openClockFromWarning('engineer');
    expect(getDriftS()).toBe(-300);

    await pressButton('Set to phone time');
    await advanceTimeMs(2000);

    expect(Math.abs(getDriftS())).toBeLessThanOrEqual(2);
    expect(screen.getByText('The clock is set')).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.queryByText('Clock drift')).toBeNull();
});

test('the device time and the phone time tick', async () => {
    await openClockFromWarning('engineer');
    const [, phoneTimeS] = getClockTimesS();

    await advanceTimeMs(3000);

    expect(getClockTimesS()).toEqual([phoneTimeS + 3 - 300, phoneTimeS + 3]);
});

test('a technician sees the drift and why the clock cannot be set', async () => {
    await openClockFromWarning('technician');

    expect(getDriftS()).toBe(-300);
    expect(screen.getByText('Only engineers can set the clock')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set to phone time' })).toBeNull();
});

test('the warning returns to the one Device screen from a change log that was left open', async () => {
    await openClockFromWarning('engineer');
    await applyExternalChange(() => router.push('/device/change-log'));
    await openTab('Home');

    await pressButton(/Clock drift/);

    expect(getDriftS()).toBe(-300);
    expect(screen.getAllByLabelText('Device section', { includeHiddenElements: true })).toHaveLength(1);
});
