/** Compares two `major.minor.patch` versions numerically; the result is positive when `first` is the newer. */
function compareVersions(first, second) {
    const secondParts = second.split('.');
    const differences = first.split('.').map((part, index) => Number(part) - Number(secondParts[index]));
    return differences.find((difference) => difference !== 0) ?? 0;
}

/**
 * Returns how a firmware file relates to the firmware in a device's `info`. `sameVersion` is another image with the
 * installed version number, and `identical` is the installed image.
 *
 * @typedef {'newer' | 'older' | 'sameVersion' | 'identical'} FirmwareRelation
 * @returns {FirmwareRelation}
 */
export function getFirmwareRelation(file, deviceInfo) {
    const order = compareVersions(file.version, deviceInfo.firmwareVersion);
    if (order !== 0) {
        return order > 0 ? 'newer' : 'older';
    }
    return file.imageCrc32 === deviceInfo.imageCrc32 ? 'identical' : 'sameVersion';
}
