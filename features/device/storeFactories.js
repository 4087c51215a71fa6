export const DEVICE_STORE_FACTORIES = {};
