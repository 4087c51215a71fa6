export const MAX_TEMPLATE_NAME_LENGTH = 40;

export function normalizeTemplateName(text) {
    return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Turkish pairs I with ı and İ with i, and English pairs I with i, so all four compare as equal. */
function foldCase(name) {
    return name.replace(/[Iİı]/g, 'i').toLowerCase();
}

/** @returns {'empty' | 'tooLong' | 'duplicate' | null} */
export function findTemplateNameError(text, templates) {
    const name = normalizeTemplateName(text);
    if (name === '') {
        return 'empty';
    }
    if ([...name].length > MAX_TEMPLATE_NAME_LENGTH) {
        return 'tooLong';
    }
    return templates.some((template) => foldCase(template.name) === foldCase(name)) ? 'duplicate' : null;
}
