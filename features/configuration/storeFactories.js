import { createChangeLogStore } from './changeLogStore';
import { createTemplatesStore } from './templatesStore';

export const CONFIGURATION_STORE_FACTORIES = {
    changeLog: createChangeLogStore,
    templates: createTemplatesStore,
};
