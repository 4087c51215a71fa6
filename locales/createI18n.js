// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as englishSections from './en';
import * as turkishSections from './tr';

/** Each section becomes a key prefix, except for its `errors`, which join one table that is keyed by error code. */
function createResource(sections) {
    const translation = { errors: {} };
    for (const [sectionName, { errors, ...texts }] of Object.entries(sections)) {
        translation[sectionName] = texts;
        Object.assign(translation.errors, errors);
    }
    return { translation };
}

export const RESOURCES = { en: createResource(englishSections), tr: createResource(turkishSections) };

/** Creates an i18next instance in Turkish for the language code `tr`, and otherwise in English. */
export function createI18n(languageCode) {
    const i18n = createInstance();
    i18n.init({
        lng: languageCode === 'tr' ? 'tr' : 'en',
        fallbackLng: false,
        resources: RESOURCES,
        initAsync: false,
        // React Native renders text as text; the report escapes its own HTML.
        interpolation: { escapeValue: false },
    });
    return i18n;
}
