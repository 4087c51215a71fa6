import { randomFillSync, randomUUID } from 'node:crypto';

import { createFakeAsyncStorage } from './fakeAsyncStorage';

function createFakeAppState() {
    const listeners = new Set();
    let isActive = true;
    return {
        isActive: () => isActive,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        setActive(nextIsActive) {
            isActive = nextIsActive;
            [...listeners].forEach((listener) => listener(isActive));
        },
        getListenerCount: () => listeners.size,
    };
}

function createFakeKeepAwake() {
    const activeTags = new Set();
    return {
        activeTags,
        async activate(tag) {
            activeTags.add(tag);
        },
        async deactivate(tag) {
            activeTags.delete(tag);
        },
    };
}

/** services/platform/systemServices.js for plain Node. */
export function createFakeSystemServices({ languageCode = 'en' } = {}) {
    return {
        asyncStorage: createFakeAsyncStorage(),
        appState: createFakeAppState(),
        keepAwake: createFakeKeepAwake(),
        createUuid: () => randomUUID(),
        getRandomBytes: (length) => randomFillSync(new Uint8Array(length)),
        getLanguageCode: () => languageCode,
    };
}
