import { createSimulator } from '../../dev/simulator/createSimulator';
import { encodeFirmwareFile } from '../../dev/simulator/deviceCodecs';
import { generateBytes } from '../../dev/simulator/random';
import { connectDevice } from '../../services/device/connectDevice';
import { createDeviceKeyStore } from '../../services/device/deviceKeyStore';
import { runPipeline } from '../../services/device/runPipeline';
import { FIRMWARE_CHUNK_LENGTH, MAX_PAGE_RECORD_COUNT } from '../../services/protocol/commands';
import { parseFirmwareFile } from '../../services/protocol/firmwareFile';
import { createFakeSecureStore } from './fakeSecureStore';
import { observePromise } from './scriptedLink';

/** Advances Jest's fake timers until `promise` settles, and settles like it. */
export async function runUntilSettled(promise) {
    const outcome = observePromise(promise);
    await jest.advanceTimersByTimeAsync(0);
    while (Object.keys(outcome).length === 0) {
        if (jest.getTimerCount() === 0) {
            throw new Error('promise is pending, but no timer is');
        }
        await jest.advanceTimersToNextTimerAsync();
    }
    return promise;
}

/** Creates a simulator, a key store, and `connectClient`, which calls `connectDevice` for the first device. */
export function createDeviceFixture(simulatorOptions) {
    const simulator = createSimulator(simulatorOptions);
    const [device] = simulator.devices;
    const keyStore = createDeviceKeyStore(createFakeSecureStore());
    const onClose = jest.fn();
    const connectClient = (overrides) =>
        connectDevice({
            transport: simulator.transport,
            bleId: device.bleId,
            keyStore,
            getRandomBytes: (byteCount) => generateBytes(Date.now(), byteCount),
            signal: new AbortController().signal,
            onClose,
            ...overrides,
        });
    return { simulator, device, keyStore, onClose, connectClient };
}

export async function createConnectedFixture(simulatorOptions) {
    const fixture = createDeviceFixture(simulatorOptions);
    return { ...fixture, client: await runUntilSettled(fixture.connectClient()) };
}

/** Appends the device's first `recordCount` samples to `samples`, which keeps them if the transfer fails. */
export async function downloadSamples(client, recordCount, { samples = [], signal } = {}) {
    await runPipeline({
        requestCount: Math.ceil(recordCount / MAX_PAGE_RECORD_COUNT),
        windowSize: client.info.windowSize,
        sendRequest: (index, options) =>
            client.readArchivePage(index * MAX_PAGE_RECORD_COUNT, MAX_PAGE_RECORD_COUNT, options),
        consumeResult: (page) => samples.push(...page),
        signal,
    });
    return samples;
}

export function createFirmware({ imageLength = 2000, model = 'CP-100' } = {}) {
    return parseFirmwareFile(encodeFirmwareFile({ model, version: '2.10.0', image: generateBytes(1, imageLength) }));
}

export async function transferFirmware(client, { headerBytes, image, imageCrc32 }) {
    await client.startFirmware(headerBytes);
    await runPipeline({
        requestCount: Math.ceil(image.length / FIRMWARE_CHUNK_LENGTH),
        windowSize: client.info.windowSize,
        sendRequest: (index, options) => client.writeFirmwareChunk(image, index * FIRMWARE_CHUNK_LENGTH, options),
        consumeResult: () => undefined,
    });
    await client.finishFirmware(imageCrc32);
}
