export const SERVICE_UUID = 'b4ec0001-9742-45a2-86c7-c949cbc5acb1';
export const COMMAND_CHARACTERISTIC_UUID = 'b4ec0002-9742-45a2-86c7-c949cbc5acb1';
export const RESPONSE_CHARACTERISTIC_UUID = 'b4ec0003-9742-45a2-86c7-c949cbc5acb1';

// Company id 0xFFFF, then the serial, which may be NUL-padded.
const MANUFACTURER_DATA_PATTERN = /^\xff\xff([ -~]{1,12})\0*$/;

/** Returns the serial in `manufacturerData`, or null when the data is absent or belongs to another product. */
export function decodeAdvertisedSerial(manufacturerData) {
    if (!manufacturerData) {
        return null;
    }
    return MANUFACTURER_DATA_PATTERN.exec(String.fromCharCode(...manufacturerData))?.[1] ?? null;
}
