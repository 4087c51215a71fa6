import assert from 'node:assert/strict';

import { readJson, readText, ROOT_DIRECTORY } from './projectFiles.mjs';

const BLUETOOTH_KEY = 'NSBluetoothAlwaysUsageDescription';

export function createIosChecks(iosDirectory) {
    const infoPlist = readText(iosDirectory, 'Katovolt/Info.plist');
    const xcodeProject = readText(iosDirectory, 'Katovolt.xcodeproj/project.pbxproj');

    return {
        'requests only the Bluetooth permission in release': () => {
            assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
                BLUETOOTH_KEY,
                'NSLocalNetworkUsageDescription',
            ]);
            // expo-dev-client adds the local network key, and the build phase that removes it from a release.
            assert.ok(xcodeProject.includes('Strip Local Network Keys for Release'), 'the build phase is missing');
            assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
        },
        'has the permission text in both languages': () => {
            for (const language of ['en', 'tr']) {
                const expectedText = readJson(ROOT_DIRECTORY, `locales/native/${language}.json`).ios[BLUETOOTH_KEY];
                const strings = readText(iosDirectory, `Katovolt/Supporting/${language}.lproj/InfoPlist.strings`);
                assert.ok(strings.includes(`${BLUETOOTH_KEY} = "${expectedText}";`), `${language} text is missing`);
            }
        },
        'excludes stored data from backups': () => {
            assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
        },
        'keeps App Transport Security on': () => {
            assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
            assert.doesNotMatch(infoPlist, /NSExceptionDomains/);
        },
        'initialises Firebase': () => {
            assert.match(readText(iosDirectory, 'Katovolt/AppDelegate.swift'), /^\s*FirebaseApp\.configure\(\)/m);
            assert.ok(xcodeProject.includes('GoogleService-Info.plist in Resources'), 'the plist is not a resource');
            assert.equal(readJson(iosDirectory, 'Podfile.properties.json')['ios.useFrameworks'], 'dynamic');
        },
        'uses the scene life cycle': () => {
            assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
        },
    };
}
