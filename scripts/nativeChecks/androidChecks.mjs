import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories } from './expoCommands.mjs';
import { readText } from './projectFiles.mjs';

const EXPECTED_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION up to API 30',
    'ACCESS_FINE_LOCATION up to API 30',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
];

function parsePermissions(manifest) {
    return (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((element) => ({
        name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1],
        maxApiLevel: /android:maxSdkVersion="(\d+)"/.exec(element)?.[1],
        isBlocked: element.includes('tools:node="remove"'),
    }));
}

function readOptionalText(...pathSegments) {
    return fs.existsSync(path.join(...pathSegments)) ? readText(...pathSegments) : '';
}

function readLibraryManifest(libraryDirectory) {
    const customPath = /manifest\.srcFile ["'](.+)["']/.exec(readOptionalText(libraryDirectory, 'build.gradle'))?.[1];
    return readOptionalText(libraryDirectory, customPath ?? 'src/main/AndroidManifest.xml');
}

/** Merges the permissions of the app and its npm libraries. Those of Maven dependencies need a Gradle build. */
function listMergedPermissions(appManifest) {
    const manifests = [appManifest, ...listAndroidLibraryDirectories().map(readLibraryManifest)];
    const permissions = manifests.flatMap(parsePermissions);
    const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
    const descriptions = permissions
        .filter(({ name }) => !blockedNames.includes(name))
        .map(({ name, maxApiLevel }) => (maxApiLevel ? `${name} up to API ${maxApiLevel}` : name));
    return [...new Set(descriptions)].sort();
}

export function createAndroidChecks(androidDirectory) {
    const manifest = readText(androidDirectory, 'app/src/main/AndroidManifest.xml');

    return {
        'requests only the needed permissions': () => {
            assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
            assert.match(manifest, /BLUETOOTH_SCAN"[^>]*android:usesPermissionFlags="neverForLocation"/);
        },
        'turns backup and device transfer off': () => {
            assert.match(manifest, /android:allowBackup="false"/);
            assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
            const rules = readText(androidDirectory, 'app/src/main/res/xml/data_extraction_rules.xml');
            for (const sectionName of ['cloud-backup', 'device-transfer']) {
                const [section] = new RegExp(`<${sectionName}>.*</${sectionName}>`, 's').exec(rules);
                for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
                    assert.match(section, new RegExp(`<exclude domain="${domain}" path="\\."`));
                }
            }
        },
        'allows no cleartext traffic in release': () => {
            assert.match(manifest, /android:usesCleartextTraffic="false"/);
            assert.doesNotMatch(manifest, /android:networkSecurityConfig/);
        },
        'raises the storage limit to 512 MB': () => {
            assert.match(readText(androidDirectory, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
        },
        'initialises Firebase and Crashlytics': () => {
            const buildScript = readText(androidDirectory, 'app/build.gradle');
            assert.match(buildScript, /apply plugin: 'com\.google\.gms\.google-services'/);
            assert.match(buildScript, /apply plugin: 'com\.google\.firebase\.crashlytics'/);
            assert.match(readText(androidDirectory, 'app/google-services.json'), /com\.katovolt\.field/);
        },
    };
}
