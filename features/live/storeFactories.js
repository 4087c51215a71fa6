import { createLiveStore } from './liveStore';

export const LIVE_STORE_FACTORIES = { live: createLiveStore };
