import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';
import { PICKED_URIS, setNextPickedAsset } from '../../test/fakes/fakeExpoDocumentPicker';
import { getLastSharedFile } from '../../test/fakes/fakeExpoSharing';

jest.mock('expo-document-picker', () => jest.requireActual('../../test/fakes/fakeExpoDocumentPicker'));
jest.mock('expo-sharing', () => jest.requireActual('../../test/fakes/fakeExpoSharing'));

const HOUR_MS = 60 * 60 * 1000;
const { ios: IOS_URI, android: ANDROID_URI } = PICKED_URIS;

function listCachedFiles(directory = Paths.cache) {
    return directory.list().flatMap((entry) => (entry instanceof Directory ? listCachedFiles(entry) : [entry]));
}

function pickAsset(asset) {
    setNextPickedAsset({ name: 'FW güncel.BIN', bytes: Uint8Array.of(1, 2, 3), ...asset });
    return files.pickFile();
}

async function shareCsv(options) {
    await files.shareTextFile({ fileName: 'archive.csv', mimeType: 'text/csv', chunks: ['a'], ...options });
    return getLastSharedFile();
}

afterEach(async () => {
    jest.useRealTimers();
    await files.deleteSharedFiles();
});

describe('pickFile', () => {
    test.each([IOS_URI, ANDROID_URI])('returns the name, size and bytes of %s', async (uri) => {
        const file = await pickAsset({ uri });

        expect(file).toMatchObject({ name: 'FW güncel.BIN', size: 3 });
        expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
    });

    test('returns the size of a large file without copying it', async () => {
        const { size } = await pickAsset({ uri: ANDROID_URI, size: 2e9 });

        expect(size).toBe(2e9);
        expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
        expect(listCachedFiles()).toEqual([]);
    });

    test('measures a file whose provider gives no size', async () => {
        expect(await pickAsset({ uri: ANDROID_URI, size: null })).toMatchObject({ size: 3 });
    });

    test('keeps only the latest of the copies that iOS makes', async () => {
        await pickAsset({ uri: IOS_URI });
        await pickAsset({ uri: IOS_URI });

        expect(new File(IOS_URI).exists).toBe(false);
        expect(listCachedFiles()).toHaveLength(1);
    });

    test('returns null when the user cancels', async () => {
        getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

        expect(await files.pickFile()).toBeNull();
    });

    test('fails with file_read_failed when the picker fails', async () => {
        getDocumentAsync.mockRejectedValueOnce(new Error('picking in progress'));

        await expect(files.pickFile()).rejects.toMatchObject({ code: 'file_read_failed' });
    });

    test('fails with file_read_failed when the file has been deleted', async () => {
        const file = await pickAsset({ uri: ANDROID_URI });
        new File(ANDROID_URI).delete();

        await expect(file.readBytes()).rejects.toMatchObject({ code: 'file_read_failed' });
    });
});

describe('shareTextFile', () => {
    test('shares the chunks in order as UTF-8 with their byte order mark', async () => {
        const file = await shareCsv({ chunks: ['\ufeffa', '', 'ş'] });

        expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61, 0xc5, 0x9f]);
        expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'text/csv' });
    });

    test.each([
        ['Körfez #2 %5.csv', 'Körfez #2 %5.csv'],
        ['../../x.csv', '.._.._x.csv'],
    ])('shares %s as %s', async (fileName, expectedName) => {
        const file = await shareCsv({ fileName });

        expect(decodeURIComponent(file.uri.split('/').at(-1))).toBe(expectedName);
    });

    test('yields between chunks', async () => {
        jest.useFakeTimers();

        const sharing = shareCsv({ chunks: ['a', 'b'] });

        expect(await listCachedFiles()[0].text()).toBe('a');
        await jest.runAllTimersAsync();
        expect(await (await sharing).text()).toBe('ab');
    });

    test.each([
        [23, true],
        [25, false],
    ])('a share %i hours after one of the same name keeps the earlier file: %p', async (hourCount, isKept) => {
        const earlierFile = await shareCsv();
        jest.useFakeTimers({ now: Date.now() + hourCount * HOUR_MS, advanceTimers: true });

        const laterFile = await shareCsv();

        expect(laterFile.uri).not.toBe(earlierFile.uri);
        expect(earlierFile.exists).toBe(isKept);
    });

    test('fails with share_failed when the share sheet fails', async () => {
        shareAsync.mockRejectedValueOnce(new Error('sharing in progress'));

        await expect(shareCsv()).rejects.toMatchObject({ code: 'share_failed' });
    });
});

test('deleteSharedFiles deletes shared and picked files', async () => {
    await shareCsv();
    await pickAsset({ uri: IOS_URI });

    await files.deleteSharedFiles();

    expect(listCachedFiles()).toEqual([]);
});
