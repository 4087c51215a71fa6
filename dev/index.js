import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { prepareBrowser } from './prepareBrowser';
import { createDevAdapters } from './devAdapters';
import { isPanelEnabled } from './panel/isPanelEnabled';
import SimulatorLayout from './panel/SimulatorLayout';
import { createSimulator } from './simulator/createSimulator';

const simulator = createSimulator();
const adapters = createDevAdapters(simulator);

// The end-to-end tests and the debugger console control the simulator through this global.
globalThis.simulator = simulator;

// Read once, because navigation replaces the address.
const hasPanel = isPanelEnabled();

function DevApp() {
    const app = <App adapters={adapters} />;
    return hasPanel ? <SimulatorLayout simulator={simulator}>{app}</SimulatorLayout> : app;
}

if (Platform.OS === 'web') {
    prepareBrowser().then(() => registerRootComponent(DevApp));
} else {
    registerRootComponent(DevApp);
}
