import { createSimulator } from '../../dev/simulator/createSimulator';
import { createArchiveRepository } from '../../features/archives/archiveRepository';
import { selectTargetSession } from '../../features/archives/archiveSession';
import { createRecordColumns } from '../../features/archives/recordColumns';
import { createKeyValueStorage } from '../../services/storage/keyValueStorage';
import { createFakeAsyncStorage } from '../fakes/fakeAsyncStorage';

/** Restarts the preview with a simulated device's archive stored. A download of 100,000 records takes 30 s or more. */
export async function storeDeviceArchive(page, deviceSerial) {
    const device = createSimulator().getDevice(deviceSerial);
    const { archive, config } = device.getState();
    const session = selectTargetSession({
        archive,
        deviceSerial,
        siteName: config.siteName,
        createUuid: () => crypto.randomUUID(),
    });
    const asyncStorage = createFakeAsyncStorage();
    const repository = createArchiveRepository(createKeyValueStorage(asyncStorage));
    await repository.appendRecords(session, createRecordColumns(device.getArchiveRecords(), archive.firstIndex));
    await page.evaluate(
        (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
        [...asyncStorage.entries],
    );
    await page.reload();
}
