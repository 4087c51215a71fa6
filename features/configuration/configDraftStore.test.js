import { evaluateDraft } from './configDraft';
import { connectTestDevice, launchConnectedStores } from '../../test/support/storeHarness';

const getDraft = (app) => evaluateDraft(app.deviceConfig.getState().config, app.configDraft.getState().entries);

async function launchWithEdit(field, text, potentialUnit = 'mV') {
    const app = await launchConnectedStores();
    await app.preferences.getState().setPreference('potentialUnit', potentialUnit);
    app.configDraft.getState().editField(field, { text, potentialUnit, language: 'en' });
    return app;
}

test('a draft keeps its meaning when the unit and the language change', async () => {
    const app = await launchWithEdit('onMinMv', '1.500', 'V');

    await app.preferences.getState().setPreference('potentialUnit', 'mV');
    await app.preferences.getState().setPreference('language', 'tr');

    expect(getDraft(app).values.onMinMv).toBe(-1500);
});

test('invalid text does not become valid when the unit changes', async () => {
    const app = await launchWithEdit('onMinMv', '1.500');

    await app.preferences.getState().setPreference('potentialUnit', 'V');

    expect(getDraft(app).isValid).toBe(false);
});

test('a draft is still there after a link drop and a reconnect', async () => {
    const app = await launchWithEdit('measureIntervalS', '60');

    app.device.dropLink();
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.connection.getState().state).toBe('connected');
    expect(getDraft(app).values.measureIntervalS).toBe(60);
});

test('a draft is dropped for another device', async () => {
    const app = await launchWithEdit('measureIntervalS', '60');

    await connectTestDevice(app, app.simulator.devices[1]);

    expect(getDraft(app).editedFields).toEqual([]);
});

test('a demotion drops the draft and says so', async () => {
    const app = await launchWithEdit('measureIntervalS', '60');

    app.server.users.engineer.role = 'technician';
    await app.auth.getState().refreshSession();

    expect(getDraft(app).editedFields).toEqual([]);
    expect(app.toasts.getState().toast.title).toBe('Your edits were discarded');
});

test('a template fills the numbers in any unit and leaves the site name', async () => {
    const app = await launchWithEdit('siteName', 'Vana 7', 'V');

    app.configDraft.getState().applyTemplate({ values: { ...app.device.getState().config, onMaxMv: 0, acMaxV: 1.15 } });

    expect(getDraft(app)).toMatchObject({
        editedFields: ['onMaxMv', 'acMaxV', 'siteName'],
        values: { onMaxMv: 0, acMaxV: 1.15, siteName: 'Vana 7' },
    });
});

test('the values of a template are validated', async () => {
    const app = await launchConnectedStores();

    app.configDraft.getState().applyTemplate({ values: { ...app.device.getState().config, measureIntervalS: 0 } });

    expect(getDraft(app).errors).toEqual({ measureIntervalS: { code: 'outOfRange' } });
});

test('a technician cannot edit', async () => {
    const app = await launchConnectedStores({ role: 'technician' });

    expect(() => app.configDraft.getState().editField('siteName', { text: 'Vana 7' })).toThrow('lacks permission');
});
