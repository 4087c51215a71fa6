// For `jest.mock('expo-document-picker', …)`.
import { File } from 'expo-file-system';

/** The form of URI that each platform's picker returns. */
export const PICKED_URIS = {
    ios: 'file:///app/tmp/Inbox/FW%20g%C3%BCncel.BIN',
    android: 'content://com.android.providers.downloads.documents/document/msf%3A42',
};

export const getDocumentAsync = jest.fn();

/** Writes `bytes` to `uri` in the mocked file system, and makes that file the result of the next pick. */
export function setNextPickedAsset({ uri, name, bytes, size = bytes.length }) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name, size }] });
}
