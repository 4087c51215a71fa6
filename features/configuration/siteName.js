import { isPrintableAscii } from '../../services/protocol/bytes';
import { MAX_SITE_NAME_LENGTH } from '../../services/protocol/configTlv';

/** Transliterates accented letters, and the quotes and dashes that phone keyboards substitute. */
function convertToAscii(text) {
    return text
        .normalize('NFKD')
        .replace(/ı/g, 'i')
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/[–—−]/g, '-')
        .replace(/\s/g, ' ')
        .replace(/[^ -~]/g, '')
        .trim();
}

/** @returns {{ value: string } | { error: { code: string, suggestion?: string } }} */
export function parseSiteName(text) {
    const name = text.trim();
    if (!isPrintableAscii(name)) {
        return { error: { code: 'notAscii', suggestion: convertToAscii(name) } };
    }
    return name.length > MAX_SITE_NAME_LENGTH ? { error: { code: 'tooLong' } } : { value: name };
}
