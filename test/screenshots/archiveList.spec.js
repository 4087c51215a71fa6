import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from './fixtures';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';
import { openDeviceSection } from '../e2e/support/deviceTab';

const UNDER_PROTECTED_SERIAL = 'CP-230377';
const LARGE_ARCHIVE_SERIAL = 'CP-231208';

async function openConnectedArchives(app, serial) {
    await app.connectDevice(serial);
    await app.openTab('archives');
}

async function downloadArchive(app, resultKey) {
    await app.pressButton(app.t('archives.download.start'));
    await expect(app.getText(app.t(`archives.download.${resultKey}`))).toBeVisible();
}

async function openDeleteSheet(page, siteName) {
    await page.getByRole('button', { name: siteName }).click({ delay: 1000 });
    await expect(page.getByRole('dialog')).toBeVisible();
}

test('download results', async ({ app, captureState }) => {
    await app.signIn('technician');
    await app.openTab('archives');
    await captureState('archives-empty');
    await openConnectedArchives(app);
    await captureState('archives-ready');
    await downloadArchive(app, 'saved');
    await captureState('archives-new-records');
    await downloadArchive(app, 'upToDate');
    await captureState('archives-up-to-date');

    await app.callDevice(HEALTHY_SERIAL, 'appendRecords', 400);
    await app.callDevice(HEALTHY_SERIAL, 'overwriteOldestRecords', 370);
    await downloadArchive(app, 'missedMessage');
    await captureState('archives-missed-records');

    await app.callDevice(HEALTHY_SERIAL, 'eraseArchive');
    await downloadArchive(app, 'deviceEmpty');
    await captureState('archives-device-erased');

    await app.callDevice(HEALTHY_SERIAL, 'appendRecords', 100);
    await downloadArchive(app, 'saved');
    await app.callDevice(HEALTHY_SERIAL, 'appendRecords', 100);
    await app.callDevice(HEALTHY_SERIAL, 'setEmptyPageIndex', 800);
    await downloadArchive(app, 'failed');
    await captureState('archives-download-failed');
});

test('a busy device', async ({ app, captureState }) => {
    const holdCommand = (command) =>
        app.callDevice(HEALTHY_SERIAL, 'forceStatus', STATUS.BUSY, { command, count: 1000 });
    await openDeviceSection(app, 'clock');
    await holdCommand(COMMAND.CLOCK_SET);
    await app.pressButton(app.t('clock.set'));
    await app.openTab('archives');
    await captureState('archives-other-operation');

    await app.callDevice(HEALTHY_SERIAL, 'clearFaults');
    await holdCommand(COMMAND.ARCHIVE_COUNT);
    await app.pressButton(app.t('archives.download.start'));
    await captureState('archives-counting');
});

test('list, progress and deletion', async ({ app, page, captureState }) => {
    await page.clock.setSystemTime(Date.now() - millisecondsInDay);
    await app.signIn();
    await openConnectedArchives(app, UNDER_PROTECTED_SERIAL);
    await app.callDevice(UNDER_PROTECTED_SERIAL, 'replaceArchive', 5760);
    await downloadArchive(app, 'saved');
    await page.clock.setSystemTime(Date.now());
    await page.reload();
    await openConnectedArchives(app);
    await downloadArchive(app, 'saved');
    await page.reload();

    await openConnectedArchives(app, LARGE_ARCHIVE_SERIAL);
    await app.pressButton(app.t('archives.download.start'));
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/);
    await captureState('archives-downloading', { includeTablet: true });
    await app.callDevice(LARGE_ARCHIVE_SERIAL, 'powerOff');
    await captureState('archives-reconnecting');
    await openDeleteSheet(page, 'Gebze KM 42');
    await captureState('archives-delete-unavailable');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.pressButton(app.t('archives.download.cancelLabel'));
    await app.callDevice(LARGE_ARCHIVE_SERIAL, 'powerOn');
    await expect(app.getText(app.t('archives.download.remainingRecords'))).toBeVisible();
    await captureState('archives-incomplete');

    await app.pressButton(app.t('archives.download.start'));
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /[1-9]/);
    await app.pressButton(app.t('archives.download.cancelLabel'));
    await captureState('archives-cancelled');
    await page.reload();
    await app.openTab('archives');
    await captureState('archives-offline', { includeTablet: true });
    await app.pressButton(app.t('archives.delete.choose'));
    await captureState('archives-delete-mode');
    await page.getByRole('button', { name: 'Gebze KM 42' }).click();
    await captureState('archives-delete');
});
