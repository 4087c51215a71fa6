import { RESOURCES } from './createI18n';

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
