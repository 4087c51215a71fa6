export const VISIT_STORE_FACTORIES = {};
