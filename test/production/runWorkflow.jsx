// The fake native module must load before the transport.
import { countBlePlxListeners, installFakeBlePlx } from '../fakes/fakeBlePlx';

import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { NativeModules, Platform } from 'react-native';

import AppProviders from '../../AppProviders';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { createNativeAdapters } from '../../nativeAdapters';
import { createFakeAccountsServer } from '../fakes/fakeAccountsServer';
import { fakeCrashlytics } from '../fakes/fakeCrashlytics';
import { PICKED_URIS, setNextPickedAsset } from '../fakes/fakeExpoDocumentPicker';
import { activeKeepAwakeTags } from '../fakes/fakeExpoKeepAwake';
import { keychainEntries } from '../fakes/fakeExpoSecureStore';
import { getLastSharedFile } from '../fakes/fakeExpoSharing';
import { emitUnhandledRejection, installFakeHermes } from '../fakes/fakeHermes';
import {
    advanceTimeMs,
    applyExternalChange,
    openTab,
    pressButton,
    pressControl,
    scanAndConnect,
    submitSignIn,
} from '../support/appHarness';
import { createSamples } from '../support/archiveRecords';
import { createSmallFirmware } from '../support/firmwareHarness';
import { TEST_START_MS } from '../support/storeHarness';

// These values are distinctive, so that a text search finds them only where they were copied.
export const SITE_NAME = 'Tavsancil KM 73';
export const LIVE_VALUES = { onMv: -1342, offMv: -1018, outV: 12.45, outA: 3.82 };
export const ARCHIVE_VALUES = { onMv: -1467, offMv: -1093, outV: 17.31, outA: 4.96 };
export const WRITTEN_INTERVAL_S = 2719;
export const RECORD_COUNT = 250;

/** Routes axios to the fake server, and returns the list that receives each complete request. */
function interceptHttpRequests(server) {
    const requests = [];
    axios.defaults.adapter = (config) => {
        const { method, headers, data } = config;
        requests.push({ method, url: axios.getUri(config), headers: headers.toJSON(), body: data });
        return server.adapter(config);
    };
    return requests;
}

async function launchApp() {
    const adapters = createNativeAdapters();
    renderRouter('./app', { wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders> });
    await advanceTimeMs(0);
    await advanceTimeMs(100);
}

async function downloadThroughLinkLoss(device) {
    device.dropLinkAtRecord(100);
    await openTab('Archives');
    await pressButton('Download');
    await advanceTimeMs(10_000);
}

async function exportCsv() {
    await pressButton('Open archive');
    await pressButton('Export CSV');
    await pressButton('Export');
}

async function writeConfiguration() {
    await openTab('Device');
    fireEvent.changeText(screen.getByLabelText('Measurement interval'), String(WRITTEN_INTERVAL_S));
    for (const buttonName of ['Write 1 change', 'Write to device', 'Done']) {
        await pressButton(buttonName);
        await advanceTimeMs(500);
    }
}

async function startFirmwareUpdate() {
    await pressControl('radio', 'Firmware');
    setNextPickedAsset({ uri: PICKED_URIS[Platform.OS], ...createSmallFirmware({ version: '2.4.0' }) });
    await pressButton('Choose a file');
    await pressButton('Start update');
}

function raiseUnhandledErrors() {
    const message = `invalid reading at ${SITE_NAME}\n${JSON.stringify(LIVE_VALUES)}`;
    // An error's properties can hold secrets, as an axios error's do.
    const error = Object.assign(new TypeError(message), { secrets: [...keychainEntries.values()] });
    return applyExternalChange(() => {
        emitUnhandledRejection(error);
        ErrorUtils.reportFatalError(error);
    });
}

async function signOut() {
    await openTab('Settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await advanceTimeMs(1000);
}

const STEPS = {
    launch: launchApp,
    signIn: () => submitSignIn('engineer'),
    pair: scanAndConnect,
    download: downloadThroughLinkLoss,
    export: exportCsv,
    write: writeConfiguration,
    updateStart: startFirmwareUpdate,
    updateEnd: () => advanceTimeMs(15_000),
    unhandledErrors: raiseUnhandledErrors,
    signOut,
};

function captureState(simulator) {
    return {
        pathname: screen.getPathname(),
        mountedTexts: screen.root.findAllByType('Text').map(({ children }) => children.join('')),
        keychainTexts: [...keychainEntries.values()],
        isScreenKeptAwake: activeKeepAwakeTags.size > 0,
        isBluetoothStarted: NativeModules.BlePlx.createClient.mock.calls.length > 0,
        bleListenerCount: countBlePlxListeners(),
        connectionCount: simulator.getOpenConnectionCount(),
    };
}

/** Runs `STEPS` through the real routes and the production adapters. `stateAfter` holds the state after each step. */
export async function runWorkflow() {
    jest.useFakeTimers({ now: TEST_START_MS });
    const simulator = createSimulator({ linkProfile: Platform.OS });
    const [device] = simulator.devices;
    device.setConfig({ siteName: SITE_NAME });
    device.setLiveOverrides(LIVE_VALUES);
    device.replaceArchive(createSamples(RECORD_COUNT, () => ARCHIVE_VALUES));
    const server = createFakeAccountsServer();
    const httpRequests = interceptHttpRequests(server);
    installFakeBlePlx(simulator.transport);
    installFakeHermes();

    const stateAfter = {};
    for (const [stepName, runStep] of Object.entries(STEPS)) {
        await runStep(device);
        stateAfter[stepName] = captureState(simulator);
    }
    screen.unmount();
    const csvText = await getLastSharedFile().text();
    return { stateAfter, device, server, csvText, httpRequests, crashReports: fakeCrashlytics.reports };
}
