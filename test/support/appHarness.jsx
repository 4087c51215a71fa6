import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { TEST_START_MS } from './storeHarness';
import { createTestEnvironment } from './testEnvironment';
import AppProviders from '../../AppProviders';
import NativeDatePicker from '../../components/NativeDatePicker';
import testLogins from '../../dev/testLogins.json';

export function advanceTimeMs(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, which changes the simulator or the phone, and renders its effects. */
export async function applyExternalChange(action) {
    await act(async () => action());
    await advanceTimeMs(0);
}

/** Mounts the real routes over an existing test environment, and returns it. */
export async function mountApp(environment, initialUrl) {
    const adapters = { ...environment, DatePicker: NativeDatePicker };
    const wrapper = ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>;
    renderRouter('./app', { wrapper, initialUrl });
    await advanceTimeMs(0);
    await advanceTimeMs(100);
    return environment;
}

/** Renders the real routes under fake timers and returns the test environment; see `createTestEnvironment`. */
export async function renderApp({ initialUrl, ...environmentOptions } = {}) {
    jest.useFakeTimers({ now: TEST_START_MS });
    return mountApp(await createTestEnvironment(environmentOptions), initialUrl);
}

/** Like `renderApp`, on Live and connected to `environment.device`. */
export async function renderConnectedApp(options) {
    const environment = await renderApp(options);
    await scanAndConnect(environment.device);
    return environment;
}

/** Unmounts the app and mounts it again over the same storage, server and devices. */
export async function restartApp(environment) {
    screen.unmount();
    await advanceTimeMs(1000);
    await mountApp(environment);
}

/** Presses the control with this role and name, and lets a sheet or a navigation finish. */
export async function pressControl(role, name, scope = screen) {
    fireEvent.press(scope.getByRole(role, { name }));
    await advanceTimeMs(300);
}

export const pressButton = (name, scope) => pressControl('button', name, scope);

export const openTab = (name) => pressControl('tab', name);

export const getBanner = () => within(screen.getByTestId('connection-banner'));

/** Scans on Home, in either language, and taps the device's row. */
export async function scanAndTapDevice({ serial }) {
    await pressButton(/^(Scan|Tara)$/);
    await advanceTimeMs(1500);
    fireEvent.press(within(screen.getByTestId('nearby-devices')).getByText(serial));
}

export async function scanAndConnect(device) {
    await scanAndTapDevice(device);
    await advanceTimeMs(3000);
    await advanceTimeMs(1000);
}

/** Fills in and submits the English sign-in form with the test login of `role`, or with `overrides`. */
export async function submitSignIn(role, overrides) {
    const { username, password } = { ...testLogins.find((login) => login.role === role), ...overrides };
    fireEvent.changeText(screen.getByLabelText('Username'), username);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Sign in');
}
