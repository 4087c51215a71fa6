import { createChangeLogStore } from './changeLogStore';
import { createConfigDraftStore } from './configDraftStore';
import { createConfigWriteStore } from './configWriteStore';
import { createTemplatesStore } from './templatesStore';

export const CONFIGURATION_STORE_FACTORIES = {
    changeLog: createChangeLogStore,
    templates: createTemplatesStore,
    configDraft: createConfigDraftStore,
    configWrite: createConfigWriteStore,
};
