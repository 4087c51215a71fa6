import { createArchivesStore } from './archivesStore';
import { createDownloadStore } from './downloadStore';

export const ARCHIVE_STORE_FACTORIES = {
    archives: createArchivesStore,
    download: createDownloadStore,
};
