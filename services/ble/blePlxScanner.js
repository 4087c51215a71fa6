import { toByteArray } from 'base64-js';
import { ScanMode } from 'react-native-ble-plx';

import { SERVICE_UUID } from '../protocol/gatt';
import { toTransportError } from './blePlxErrors';

const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
const UNAVAILABLE_RSSI = 127;

function toAdvertisement({ id, localName, name, manufacturerData, rssi }) {
    return {
        bleId: id,
        // The system caches `name`, so it can be an earlier site name.
        localName: localName ?? name ?? null,
        manufacturerData: manufacturerData ? toByteArray(manufacturerData) : null,
        rssi,
    };
}

/** Implements the transport's `startScan`. */
export function createScanner({ getManager, onLocationOff }) {
    let stopActiveScan = null;

    function startScan({ onAdvertisement, onError }) {
        function stopScan() {
            if (stopActiveScan === stopScan) {
                stopActiveScan = null;
                getManager().stopDeviceScan();
            }
        }

        function handleError(bleError) {
            if (stopActiveScan !== stopScan) {
                return;
            }
            stopScan();
            const error = toTransportError(bleError, 'scan_failed');
            if (error.code === 'location_off') {
                onLocationOff();
            }
            onError(error);
        }

        function handleScanEvent(bleError, device) {
            if (bleError) {
                handleError(bleError);
            } else if (device.rssi !== UNAVAILABLE_RSSI) {
                onAdvertisement(toAdvertisement(device));
            }
        }

        // The library leaks the listener of a scan that is still running.
        stopActiveScan?.();
        stopActiveScan = stopScan;
        getManager().startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleScanEvent).catch(handleError);
        return stopScan;
    }

    return { startScan };
}
