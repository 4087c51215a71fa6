/** Returns the first letters of the first and last word. Names use Turkish capitals (i → İ) in both app languages. */
export function getInitials(displayName) {
    const [firstWord, ...otherWords] = displayName.normalize().trim().split(/\s+/);
    return [firstWord, ...otherWords.slice(-1)]
        .map((word) => [...word][0])
        .join('')
        .toLocaleUpperCase('tr');
}
