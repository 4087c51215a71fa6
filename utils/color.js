/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor, opacity) {
    const alpha = Math.round(opacity * 255);
    return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the fill and border of a surface that shows a status in `hexColor`. */
export function getTintStyle(hexColor) {
    return { backgroundColor: applyOpacity(hexColor, 0.1), borderColor: applyOpacity(hexColor, 0.3) };
}
