import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { rejectOnAbort } from './abort';

/** Creates a zustand store that also supports `subscribe(selector, listener)`. */
export function createSelectorStore(initializeState) {
    return createStore(subscribeWithSelector(initializeState));
}

/** Resolves with the first state of `store` that satisfies `predicate`, starting with the current one. */
export function waitForState(store, predicate, signal) {
    let unsubscribe;
    const matchingState = new Promise((resolve) => {
        const resolveOnMatch = (isMatch) => isMatch && resolve(store.getState());
        unsubscribe = store.subscribe(predicate, resolveOnMatch, { fireImmediately: true });
    });
    return rejectOnAbort(matchingState, signal).finally(unsubscribe);
}
