import { createVisitsStore } from './visitsStore';

export const VISIT_STORE_FACTORIES = { visits: createVisitsStore };
