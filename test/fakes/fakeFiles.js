/** In-memory services/platform/files.js. `sharedFiles` lists `{ fileName, mimeType, chunks, text }` for each share. */
export function createFakeFiles() {
    const sharedFiles = [];
    let nextPickedFile = null;

    return {
        sharedFiles,

        /** Sets the result of the next `pickFile`; without it the user cancels. `size` can exceed `bytes.length`. */
        setNextPickedFile({ name, bytes, size = bytes.length }) {
            nextPickedFile = { name, size, readBytes: async () => bytes };
        },

        async pickFile() {
            const pickedFile = nextPickedFile;
            nextPickedFile = null;
            return pickedFile;
        },
        async shareTextFile({ fileName, mimeType, chunks }) {
            sharedFiles.push({ fileName, mimeType, chunks, text: chunks.join('') });
        },
        async deleteSharedFiles() {
            sharedFiles.length = 0;
        },
    };
}
