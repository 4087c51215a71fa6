export const LIVE_STORE_FACTORIES = {};
