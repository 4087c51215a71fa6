import { createLocalDataStore } from './localDataStore';

export const SETTINGS_STORE_FACTORIES = {
    localData: createLocalDataStore,
};
