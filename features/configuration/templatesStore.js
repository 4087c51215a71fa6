import { NUMERIC_FIELDS } from './configFields';
import { findTemplateNameError, normalizeTemplateName } from './templateName';
import { createStoreHook } from '../../hooks/useStores';
import { createCollection } from '../../services/storage/collection';
import { AppError } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

/** @typedef {{ id: string, name: string, createdAt: number, values: Record<string, number> }} ConfigTemplate */

export const useTemplatesStore = createStoreHook('templates');

export function createTemplatesStore({ storage, createUuid, showError, auth }) {
    const collection = createCollection(storage, 'template');

    return createSelectorStore((set, get) => ({
        /** @type {ConfigTemplate[]} Newest first. */
        templates: [],

        async loadStoredData() {
            const templates = await collection.readItems(showError);
            set({ templates: templates.sort((first, second) => second.createdAt - first.createdAt) });
        },

        /** Stores `config` without its site name. Rejects for a refused role or name, and for a storage failure. */
        async saveTemplate(name, config) {
            auth.getState().assertPermission('manageTemplates');
            const nameError = findTemplateNameError(name, get().templates);
            if (nameError) {
                throw new AppError('invalid_template_name', `template name fails the check ${nameError}`);
            }
            const template = {
                id: createUuid(),
                name: normalizeTemplateName(name),
                createdAt: Date.now(),
                values: Object.fromEntries(NUMERIC_FIELDS.map((field) => [field, config[field]])),
            };
            await collection.writeItem(template.id, template);
            set({ templates: [template, ...get().templates] });
        },

        async deleteTemplate(id) {
            auth.getState().assertPermission('manageTemplates');
            await collection.deleteItem(id);
            set({ templates: get().templates.filter((template) => template.id !== id) });
        },

        async clearLocalData() {
            await collection.deleteAllItems();
            set({ templates: [] });
        },
    }));
}
