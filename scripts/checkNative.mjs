// Generates both native projects and both production bundles in a temporary directory, then checks them.
// It needs neither Xcode nor the Android SDK.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createAndroidChecks } from './nativeChecks/androidChecks.mjs';
import { createBundleChecks } from './nativeChecks/bundleChecks.mjs';
import { exportBundles, generateNativeProjects } from './nativeChecks/expoCommands.mjs';
import { createIosChecks } from './nativeChecks/iosChecks.mjs';

/** Runs `checks`, which maps a description to a function that throws on failure. */
function runChecks(subject, checks) {
    for (const [description, runCheck] of Object.entries(checks)) {
        try {
            runCheck();
            console.log(`ok    ${subject} ${description}`);
        } catch (error) {
            console.error(`FAIL  ${subject} ${description}\n${error.message}`);
            process.exitCode = 1;
        }
    }
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'katovolt-native-'));
try {
    const projectDirectory = path.join(temporaryDirectory, 'project');
    generateNativeProjects(projectDirectory);
    runChecks('Android project', createAndroidChecks(path.join(projectDirectory, 'android')));
    runChecks('iOS project', createIosChecks(path.join(projectDirectory, 'ios')));

    const exportDirectory = path.join(temporaryDirectory, 'export');
    exportBundles(exportDirectory);
    runChecks('Android bundle', createBundleChecks(exportDirectory, 'android'));
    runChecks('iOS bundle', createBundleChecks(exportDirectory, 'ios'));
} finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
}
