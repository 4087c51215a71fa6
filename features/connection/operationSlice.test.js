import { advanceUntilSettled, launchConnectedStores } from '../../test/support/storeHarness';
import { startConnection } from '../../test/support/testEnvironment';
import { waitMs } from '../../utils/abort';

let app;

const getConnection = () => app.connection.getState();
const startOperation = (name) => getConnection().runOperation(name, ({ signal }) => waitMs(5000, signal));

beforeEach(async () => {
    app = await launchConnectedStores();
});

test('refuses a second operation', async () => {
    startOperation('download');

    await expect(startOperation('write')).rejects.toMatchObject({ code: 'operation_in_progress' });
});

test('refuses an operation without a connection', async () => {
    getConnection().disconnectDevice();

    await expect(startOperation('download')).rejects.toMatchObject({ code: 'not_connected' });
});

test('keeps the screen awake only while the operation runs', async () => {
    const operation = startOperation('download');
    expect(app.keepAwake.activeTags.size).toBe(1);

    await advanceUntilSettled(operation);

    expect(app.keepAwake.activeTags.size).toBe(0);
});

test('Disconnect cancels a download', async () => {
    const operation = startOperation('download');

    getConnection().disconnectDevice();

    await expect(operation).rejects.toMatchObject({ code: 'cancelled' });
});

test.each(['write', 'firmware'])('Disconnect has no effect during the %s operation', (name) => {
    startOperation(name);

    getConnection().disconnectDevice();

    expect(getConnection().state).toBe('connected');
});

test('does not switch to another device during an operation', async () => {
    startOperation('firmware');

    await startConnection(app, app.simulator.getDevice('CP-230377'));

    expect(getConnection()).toMatchObject({ state: 'connected', device: { serial: 'CP-240117' } });
});
