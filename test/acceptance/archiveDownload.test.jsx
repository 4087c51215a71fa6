import { screen, within } from '@testing-library/react-native';

import { createArchiveRepository } from '../../features/archives/archiveRepository';
import { createKeyValueStorage } from '../../services/storage/keyValueStorage';
import {
    advanceTimeMs,
    openTab,
    pressButton,
    renderApp,
    renderConnectedApp,
    restartApp,
    scanAndConnect,
} from '../support/appHarness';
import { createSamples, getDeviceRecords, listRecords } from '../support/archiveRecords';

const getDownloadCard = () => within(screen.getByTestId('download-card'));

async function openArchives(samplesOrCount) {
    const environment = await renderConnectedApp();
    environment.device.replaceArchive(samplesOrCount);
    await openTab('Archives');
    return environment;
}

async function downloadArchive() {
    await pressButton('Download');
    await advanceTimeMs(5000);
}

test('acceptance check 5: a download resumes after link loss at record 100 and stores 250 unique records', async () => {
    const { device, asyncStorage } = await openArchives(250);
    device.dropLinkAtRecord(100);
    device.setConnectDelay(2000);

    await pressButton('Download');
    expect(getDownloadCard().getByText('Resumes once reconnected')).toBeOnTheScreen();
    await advanceTimeMs(10_000);

    expect(getDownloadCard().getByText('250 new records')).toBeOnTheScreen();
    const repository = createArchiveRepository(createKeyValueStorage(asyncStorage));
    const sessions = await repository.readSessions();
    expect(sessions).toMatchObject([{ firstIndex: 0, recordCount: 250 }]);
    expect(listRecords(await repository.readRecords(sessions[0], 0, 250))).toEqual(getDeviceRecords(device));
});

test('without a device or an archive the screen says so and offers a scan', async () => {
    await renderApp();
    await openTab('Archives');
    expect(screen.getByText('No archive downloaded yet')).toBeOnTheScreen();

    await pressButton('Find a device', getDownloadCard());

    expect(screen).toHavePathname('/');
});

test('a download shows its progress and continues on another tab', async () => {
    await openArchives(10_000);
    await pressButton('Download');
    await advanceTimeMs(1000);
    expect(getDownloadCard().getByText(/^[\d,]+ \/ 10,000\srecords$/)).toBeOnTheScreen();
    expect(getDownloadCard().getByText(/^2\ss left$/)).toBeOnTheScreen();

    await openTab('Home');
    await advanceTimeMs(3000);
    await openTab('Archives');

    expect(getDownloadCard().getByText('10,000 new records')).toBeOnTheScreen();
});

test('a cancelled download is listed as incomplete after a restart, until the next download', async () => {
    const environment = await openArchives(3000);
    await pressButton('Download');
    await pressButton('Cancel download');
    await restartApp(environment);
    await scanAndConnect(environment.device);
    await openTab('Archives');
    expect(screen.getByText('Incomplete')).toBeOnTheScreen();

    await downloadArchive();

    expect(screen.queryByText('Incomplete')).toBeNull();
    expect(screen.getByText(/^3,000\srecords/)).toBeOnTheScreen();
});

test('the protected share of a listed session follows the criteria', async () => {
    const environment = await openArchives(createSamples(3, (position) => ({ offMv: -849 - position })));
    await downloadArchive();
    expect(screen.getByText('66.6% protected')).toBeOnTheScreen();

    environment.asyncStorage.entries.set('criteria', JSON.stringify({ minMv: -1200, maxMv: -849 }));
    await restartApp(environment);
    await openTab('Archives');

    expect(screen.getByText('100% protected')).toBeOnTheScreen();
});

test('the number of overwritten records is shown', async () => {
    const { device } = await openArchives(20);
    await downloadArchive();
    device.appendRecords(100);
    device.overwriteOldestRecords(60);

    await downloadArchive();

    expect(getDownloadCard().getByText('40 records were missed')).toBeOnTheScreen();
});

test('a second download reads "Up to date"', async () => {
    await openArchives(20);
    await downloadArchive();

    await downloadArchive();

    expect(getDownloadCard().getByText('Up to date')).toBeOnTheScreen();
});

test('the result opens the downloaded session', async () => {
    await openArchives(20);
    await downloadArchive();

    await pressButton('Open archive');

    expect(screen.getByRole('heading', { name: 'Gebze KM 42' })).toBeOnTheScreen();
});

test('a session is deleted only after confirmation', async () => {
    await openArchives(20);
    await downloadArchive();
    await pressButton('Choose an archive to delete');
    await pressButton(/Gebze KM 42/);
    await pressButton('Cancel');
    await advanceTimeMs(300);
    expect(screen.queryByText('No archive downloaded yet')).toBeNull();

    await pressButton(/Gebze KM 42/);
    await pressButton('Delete');

    expect(screen.getByText('No archive downloaded yet')).toBeOnTheScreen();
});

test('leaving the tab ends the delete mode', async () => {
    await openArchives(20);
    await downloadArchive();
    await pressButton('Choose an archive to delete');

    await openTab('Home');
    await openTab('Archives');

    expect(screen.getByText('1 archive on this phone')).toBeOnTheScreen();
});
