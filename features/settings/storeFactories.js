export const SETTINGS_STORE_FACTORIES = {};
