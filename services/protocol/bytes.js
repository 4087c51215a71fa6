export function createView(bytes) {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** @param {ArrayLike<number>[]} parts */
export function concatBytes(parts) {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}

export function isPrintableAscii(text) {
    return /^[ -~]*$/.test(text);
}

/** Encodes `text`, padded with NUL to `length` bytes. */
export function encodeAscii(text, length = text.length) {
    return Uint8Array.from(text.padEnd(length, '\0'), (character) => character.charCodeAt(0));
}

/** Decodes `bytes` up to the first NUL. A byte that is not printable ASCII becomes U+FFFD. */
export function decodeAscii(bytes) {
    const [text] = String.fromCharCode(...bytes).split('\0');
    return text.replace(/[^ -~]/g, '\ufffd');
}

export function encodeHex(bytes) {
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function decodeHex(hex) {
    return Uint8Array.from(hex.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}
