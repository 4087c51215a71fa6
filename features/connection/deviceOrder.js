const RSSI_HYSTERESIS_DB = 6;

export function sortBySignal(devices) {
    return [...devices].sort((first, second) => second.lastRssi - first.lastRssi);
}

/** Moves a device up only past clearly weaker ones, so that RSSI noise does not swap rows during a scan. */
export function sortBySignalWithHysteresis(devices) {
    const sortedDevices = [];
    for (const device of devices) {
        const weakerIndex = sortedDevices.findIndex((other) => device.lastRssi - other.lastRssi > RSSI_HYSTERESIS_DB);
        sortedDevices.splice(weakerIndex === -1 ? sortedDevices.length : weakerIndex, 0, device);
    }
    return sortedDevices;
}
