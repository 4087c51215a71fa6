export const ARCHIVE_STORE_FACTORIES = {};
