import { Platform } from 'react-native';

/** What each platform's native module reports for a `TransportError` code of the simulator. */
const NATIVE_CODES = {
    cancelled: { errorCode: 2 },
    bluetooth_unsupported: { errorCode: 100 },
    permission_denied: { errorCode: 101 },
    bluetooth_off: { errorCode: 102 },
    write_failed: { errorCode: 401 },
    scan_failed: { errorCode: 600 },
    location_off: { errorCode: 601 },
    ...Platform.select({
        ios: {
            connect_failed: { errorCode: 200, iosErrorCode: 10 },
            link_lost: { errorCode: 201, iosErrorCode: 6 },
            pairing_failed: { errorCode: 401, attErrorCode: 15 },
            bond_lost: { errorCode: 200, iosErrorCode: 14 },
        },
        android: {
            connect_failed: { errorCode: 201, androidErrorCode: 133 },
            link_lost: { errorCode: 201, attErrorCode: 8 },
            pairing_failed: { errorCode: 401, androidErrorCode: 137 },
            // Android has no code for a lost bond.
            bond_lost: { errorCode: 401, attErrorCode: 5 },
        },
    }),
};

/** The library parses the error codes from JSON in the message. */
export function createNativeError(nativeCodes) {
    return new Error(
        JSON.stringify({ attErrorCode: null, iosErrorCode: null, androidErrorCode: null, ...nativeCodes }),
    );
}

export function toNativeError(transportErrorCode) {
    return createNativeError(NATIVE_CODES[transportErrorCode]);
}
