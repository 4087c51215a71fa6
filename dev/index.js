import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { prepareBrowser } from './prepareBrowser';
import { createDevAdapters } from './devAdapters';
import { createSimulator } from './simulator/createSimulator';

const simulator = createSimulator();
const adapters = createDevAdapters(simulator);

// The end-to-end tests and the debugger console control the simulator through this global.
globalThis.simulator = simulator;

function DevApp() {
    return <App adapters={adapters} />;
}

if (Platform.OS === 'web') {
    prepareBrowser().then(() => registerRootComponent(DevApp));
} else {
    registerRootComponent(DevApp);
}
