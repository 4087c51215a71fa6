import { expect, test } from './fixtures';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';

const WRITE = { command: COMMAND.CONFIG_WRITE };

const translateKey = (app, key, values) => app.t(`configuration.${key}`, values);
const pressButton = (app, key, values) => app.pressButton(translateKey(app, key, values));
const pressText = (app, key) => app.getText(translateKey(app, key)).click();
const fillInput = (app, key, text) => app.getControl('textbox', translateKey(app, key)).fill(text);
const waitForText = (app, key) => expect(app.getText(translateKey(app, key))).toBeVisible({ timeout: 20_000 });
const callDevice = (app, ...call) => app.callDevice(HEALTHY_SERIAL, ...call);

async function openConfiguration(app, role) {
    await app.signIn(role);
    await app.connectDevice();
    await app.openTab('device');
}

async function openCriteria(app) {
    await app.openTab('settings');
    await pressText(app, 'criteria.title');
    await waitForText(app, 'criteria.limits');
}

async function closeOutcome(app) {
    await pressButton(app, 'outcome.close');
    await expect(app.getText(translateKey(app, 'outcome.close'))).toBeHidden();
}

test('form', async ({ app, captureState }) => {
    await callDevice(app, 'forceStatus', STATUS.BUSY, { command: COMMAND.CONFIG_READ, count: 1000 });
    await openConfiguration(app);
    await expect(app.getText(app.t('errors.device_busy.title'))).toBeVisible({ timeout: 20_000 });
    await captureState('configuration-error');
    await app.pressButton(app.t('common.tryAgain'));
    await captureState('configuration-loading');
    await callDevice(app, 'clearFaults');
    // The next connection reads the configuration, whether or not the retry has timed out.
    await callDevice(app, 'dropLink');
    await expect(app.getControl('button', app.t('connection.disconnect'))).toBeVisible();
    await waitForText(app, 'groups.intervals');
    await captureState('configuration-form', { includeTablet: true });
    await fillInput(app, 'fields.onMinMv', '1500');
    await fillInput(app, 'fields.onMaxMv', '1.200');
    await fillInput(app, 'fields.measureIntervalS', '0');
    await captureState('configuration-invalid');
    await fillInput(app, 'fields.siteName', 'Iğdır Şube');
    await app.getText(translateKey(app, 'templates.title')).scrollIntoViewIfNeeded();
    await captureState('configuration-site-name');
    await pressButton(app, 'discard.action');
    await captureState('configuration-discard');
    await app.pressButton(app.t('common.cancel'));
    await app.pressButton(app.t('connection.disconnect'));
    await captureState('configuration-not-connected');
});

test('write and change log', async ({ app, captureState }) => {
    await openConfiguration(app);
    await pressText(app, 'changeLog.title');
    await captureState('change-log-empty');
    await app.pressButton(app.t('common.back'));
    await fillInput(app, 'fields.onMinMv', '1500');
    await fillInput(app, 'fields.measureIntervalS', '60');
    await pressButton(app, 'write.action', { count: 2 });
    await waitForText(app, 'write.confirm');
    await captureState('write-confirmation');
    await callDevice(app, 'forceStatus', STATUS.BUSY, { ...WRITE, count: Infinity });
    await pressButton(app, 'write.confirm');
    await captureState('write-in-progress');
    await waitForText(app, 'outcome.failed.title');
    await captureState('write-not-applied');
    await closeOutcome(app);

    await callDevice(app, 'clearFaults');
    await pressButton(app, 'write.action', { count: 2 });
    await pressButton(app, 'write.confirm');
    await waitForText(app, 'outcome.ok.title');
    await captureState('write-verified');
    await closeOutcome(app);

    await fillInput(app, 'fields.archiveIntervalMin', '7');
    await callDevice(app, 'setStoredValueOverrides', { archiveIntervalMin: 5 });
    await pressButton(app, 'write.action', { count: 1 });
    await waitForText(app, 'write.confirm');
    await callDevice(app, 'setConfig', { acMaxV: 20 });
    await pressButton(app, 'write.confirm');
    await waitForText(app, 'outcome.mismatch.title');
    await captureState('write-mismatch');
    await closeOutcome(app);

    await callDevice(app, 'forceStatus', STATUS.OUT_OF_RANGE, WRITE);
    await pressButton(app, 'write.action', { count: 1 });
    await pressButton(app, 'write.confirm');
    await waitForText(app, 'outcome.fieldRejected.title');
    await captureState('write-rejected');
    await closeOutcome(app);
    await captureState('configuration-rejected-field');

    await fillInput(app, 'fields.interruptOnS', '0');
    await pressButton(app, 'write.action', { count: 2 });
    await waitForText(app, 'write.confirm');
    await captureState('write-cycle-warning');
    await callDevice(app, 'dropNextResponse', { ...WRITE, count: 3 });
    await pressButton(app, 'write.confirm');
    await waitForText(app, 'outcome.unverified.title');
    await captureState('write-unverified');
    await closeOutcome(app);
    await pressText(app, 'changeLog.title');
    await captureState('change-log', { includeTablet: true });
});

test('templates', async ({ app, captureState }) => {
    const templateName = 'Kış ölçümü 12/3';
    await openConfiguration(app);
    await pressText(app, 'templates.title');
    await captureState('templates-empty');
    await pressButton(app, 'templates.saveCurrent');
    await pressButton(app, 'save');
    await captureState('templates-name-error');
    await fillInput(app, 'templates.name', templateName);
    await pressButton(app, 'save');
    await captureState('templates-list');
    await app.getText(templateName).click();
    await captureState('templates-apply');
    await pressButton(app, 'templates.delete');
    await captureState('templates-delete');
});

test('criteria', async ({ app, captureState }) => {
    await app.signIn();
    await openCriteria(app);
    await captureState('criteria', { includeTablet: true });
    await fillInput(app, 'criteria.fields.maxMv', '1300');
    await captureState('criteria-invalid');
    await pressButton(app, 'criteria.reset');
    await captureState('criteria-reset');
    await app.pressButton(app.t('common.cancel'));
    await app.pressButton(app.t('common.back'));
    await captureState('criteria-discard');
});

test('technician', async ({ app, captureState }) => {
    await openConfiguration(app, 'technician');
    await captureState('configuration-technician');
    await openCriteria(app);
    await captureState('criteria-technician');
});
