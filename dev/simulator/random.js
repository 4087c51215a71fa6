/** Returns a number in [0, 1) that depends only on the integers `seed` and `index`. */
export function getRandomAt(seed, index) {
    let hash = Math.imul(seed, 0x9e3779b1) + Math.imul(index, 0x7feb352d);
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a repeatable replacement for `Math.random`. */
export function createRandomGenerator(seed) {
    let index = 0;
    return () => {
        index += 1;
        return getRandomAt(seed, index);
    };
}

export function generateBytes(seed, length) {
    return new Uint8Array(length).map((_, index) => getRandomAt(seed, index) * 256);
}
