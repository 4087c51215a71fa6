import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { yieldToEventLoop } from '../../utils/abort';
import { allocatePickedFile, allocateSharedFile, clearFileCache } from './fileCache';
import { runNativeOperation } from './runNativeOperation';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size In bytes. Check it before calling `readBytes`, which loads the whole file.
 * @property {() => Promise<Uint8Array>} readBytes Valid until another file is picked. Fails with `file_read_failed`.
 */

/** Returns a readable `File` for the document picker's `asset`. */
async function openAsset(asset) {
    const file = new File(asset.uri);
    if (asset.uri.startsWith('file:')) {
        // iOS hands over a temporary copy, which the app has to delete.
        await file.move(allocatePickedFile());
    } else if (typeof asset.size !== 'number') {
        // An Android document provider may omit the size; a copy on disk gives it without using memory.
        const copy = allocatePickedFile();
        await file.copy(copy);
        return copy;
    }
    return file;
}

async function writeChunks(file, chunks) {
    // Bytes keep a leading byte order mark, which a conversion to a native string can drop.
    const encoder = new TextEncoder();
    file.create();
    for (const chunk of chunks.filter((text) => text !== '')) {
        file.write(encoder.encode(chunk), { append: true });
        // `write` is synchronous, so let the UI run between chunks.
        await yieldToEventLoop();
    }
}

export const files = {
    /**
     * Opens the system file picker for a file of any type. Fails with `file_read_failed`.
     *
     * @returns {Promise<?PickedFile>} `null` if the user cancels.
     */
    pickFile: () =>
        runNativeOperation('file_read_failed', 'document picker failed', async () => {
            const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
            if (canceled) {
                return null;
            }
            const [asset] = assets;
            const file = await openAsset(asset);
            return {
                name: asset.name,
                size: asset.size ?? file.size,
                readBytes: () =>
                    runNativeOperation('file_read_failed', 'picked file is unreadable', () => file.bytes()),
            };
        }),

    /**
     * Writes `chunks` in order as UTF-8 and opens the share sheet. Also resolves if the user closes the sheet.
     * Fails with `share_failed`.
     *
     * @param {{ fileName: string, mimeType: string, chunks: string[] }} options
     */
    shareTextFile: ({ fileName, mimeType, chunks }) =>
        runNativeOperation('share_failed', `sharing a ${mimeType} file failed`, async () => {
            const file = allocateSharedFile(fileName);
            await writeChunks(file, chunks);
            await shareAsync(file.uri, { mimeType });
        }),

    /** Deletes every exported, printed and picked file from the cache. Fails with `share_failed`. */
    deleteSharedFiles: () => runNativeOperation('share_failed', 'clearing the file cache failed', clearFileCache),
};
