import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions() {
    const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
    return Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

export async function hasAndroidPermissions() {
    const results = await Promise.all(
        getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return results.every(Boolean);
}

/** Android shows no prompt for a permission that is granted or permanently denied. */
export async function requestAndroidPermissions() {
    await PermissionsAndroid.requestMultiple(getRequiredPermissions());
}
