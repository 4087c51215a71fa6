const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Text that `html` inserts without escaping it. */
export class Markup {
    constructor(text) {
        this.text = text;
    }
}

function serializeValue(value) {
    if (value instanceof Markup) {
        return value.text;
    }
    if (Array.isArray(value)) {
        return value.map(serializeValue).join('');
    }
    return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value but `Markup`. It joins arrays, and omits false, null and undefined. */
export function html(strings, ...values) {
    return new Markup(strings.map((string, index) => string + serializeValue(values[index])).join(''));
}
