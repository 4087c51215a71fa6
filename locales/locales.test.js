import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RESOURCES } from './createI18n';

const SOURCE_DIRECTORIES = ['app', 'components', 'features', 'hooks', 'services', 'stores', 'utils'];

// A cancellation shows nothing, and the others are faults of the build or of a caller.
const UNTRANSLATED_ERROR_CODES = ['cancelled', 'invalid_api_url', 'invalid_length'];

const SECTION_PATTERN = `(?:${Object.keys(RESOURCES.en.translation).join('|')})`;
const LITERAL_KEY_PATTERN = new RegExp(`['"](${SECTION_PATTERN}(?:\\.\\w+)+)['"]`, 'g');
const TEMPLATE_KEY_PATTERN = new RegExp(`\`(${SECTION_PATTERN}\\.(?:[\\w.]*\\$\\{[^}]+\\})+[\\w.]*)\``, 'g');
const ERROR_CODE_PATTERN = /(?:new \w+Error\(|super\(|runNativeOperation\()\s*'([a-z_]+)',/g;

const sourceText = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
        .filter((path) => /(?<!\.test)\.jsx?$/.test(path))
        .map((path) => readFileSync(join(directory, path), 'utf8')),
).join('\n');

const findInSource = (pattern) => [...new Set(Array.from(sourceText.matchAll(pattern), (match) => match[1]))];

function flattenTexts(node, keyPrefix = '') {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string' ? [[keyPrefix + key, value]] : flattenTexts(value, `${keyPrefix}${key}.`),
    );
}

const getTexts = (language) => flattenTexts(RESOURCES[language].translation);
const getKeys = (language) =>
    getTexts(language)
        .map(([key]) => key)
        .sort();

function getPlaceholdersByKey(language) {
    return Object.fromEntries(getTexts(language).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

test('Turkish and English have the same keys', () => {
    expect(getKeys('tr')).toEqual(getKeys('en'));
});

test('each text has the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey('tr')).toEqual(getPlaceholdersByKey('en'));
});

describe.each(['en', 'tr'])('language %s', (language) => {
    const keys = getKeys(language).map((key) => key.replace(/_other$/, ''));

    test('has each key that the source names', () => {
        const usedKeys = findInSource(LITERAL_KEY_PATTERN);

        expect(usedKeys).toContain('auth.signIn');
        expect(usedKeys.filter((key) => !keys.includes(key))).toEqual([]);
    });

    test('has a key for each key template in the source', () => {
        const templates = findInSource(TEMPLATE_KEY_PATTERN);
        const patterns = templates.map((template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '.+')}$`));

        expect(templates).toContain('errors.${code}.title');
        expect(patterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
    });

    test('has a title and a message for each error code that the source throws', () => {
        const codes = findInSource(ERROR_CODE_PATTERN).filter((code) => !UNTRANSLATED_ERROR_CODES.includes(code));
        const expectedKeys = codes.flatMap((code) => [`errors.${code}.title`, `errors.${code}.message`]);

        expect(codes).toContain('link_failed');
        expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
    });

    test('has both forms of each plural', () => {
        const findStems = (suffix) =>
            getKeys(language).flatMap((key) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));

        expect(new Set(findStems('_one'))).toEqual(new Set(findStems('_other')));
    });
});
