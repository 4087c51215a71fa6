import { Directory, File, Paths } from 'expo-file-system';

// Android resolves a share before the receiving app has read the file, and an upload can wait hours for a network.
const SHARED_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

const SHARED_DIRECTORY_NAME = 'shared';
const PICKED_DIRECTORY_NAME = 'picked';
// expo-print's output directory. It keeps a file only if printing was interrupted.
const PRINT_DIRECTORY_NAME = 'Print';

let allocationCount = 0;

/** Gives each file its own directory, named by its creation time, so that equal file names never collide. */
function allocateFile(parentName, fileName) {
    allocationCount += 1;
    const directory = new Directory(Paths.cache, parentName, `${Date.now()}-${allocationCount}`);
    directory.create({ intermediates: true });
    return new File(directory, fileName);
}

function deleteCacheDirectory(name) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
        directory.delete();
    }
}

function isExpired(directory) {
    const createdAtMs = Number.parseInt(directory.name, 10);
    return Math.abs(Date.now() - createdAtMs) > SHARED_FILE_LIFETIME_MS;
}

/** Returns the location for a new file to share, and deletes the expired ones. */
export function allocateSharedFile(fileName) {
    const file = allocateFile(SHARED_DIRECTORY_NAME, fileName.replace(/[/\\]/g, '_'));
    const expiredDirectories = new Directory(Paths.cache, SHARED_DIRECTORY_NAME).list().filter(isExpired);
    expiredDirectories.forEach((directory) => directory.delete());
    return file;
}

/** Returns the location for the copy of a picked file, and deletes the previous copy. */
export function allocatePickedFile() {
    deleteCacheDirectory(PICKED_DIRECTORY_NAME);
    return allocateFile(PICKED_DIRECTORY_NAME, 'content');
}

export function clearFileCache() {
    [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME].forEach(deleteCacheDirectory);
}
