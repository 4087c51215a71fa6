import { memoizeByReference } from '../../utils/memoizeByReference';

/** Returns a map from a device serial to its newest visit that has a reading. `visits` is newest first. */
export const indexAssessedVisits = memoizeByReference((visits) => {
    const visitsBySerial = new Map();
    for (const visit of visits) {
        if (visit.lastReading && !visitsBySerial.has(visit.deviceSerial)) {
            visitsBySerial.set(visit.deviceSerial, visit);
        }
    }
    return visitsBySerial;
});

/** Removes case, diacritics, spaces and dashes. The dotless i is the only Turkish letter that does not decompose. */
function normalizeSearchText(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/ı/g, 'i')
        .replace(/[\u0300-\u036f\s'’–—-]/g, '');
}

const getSearchText = memoizeByReference(({ name, serial }) => [name ?? '', serial].map(normalizeSearchText).join(' '));

/** Returns the devices whose name or serial contains each word of `query`. */
export function searchDevices(devices, query) {
    const words = query.split(/\s+/).map(normalizeSearchText);
    return devices.filter((device) => words.every((word) => getSearchText(device).includes(word)));
}
