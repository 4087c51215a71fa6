import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './projectFiles.mjs';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'firebase.json', 'assets', 'locales/native', 'plugins'];
const FIREBASE_FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/fixtures/firebase');

const ENVIRONMENT = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    KATOVOLT_API_URL: 'https://accounts.example.com',
    GOOGLE_SERVICES_JSON: path.join(FIREBASE_FIXTURE_DIRECTORY, 'google-services.placeholder.json'),
    GOOGLE_SERVICES_PLIST: path.join(FIREBASE_FIXTURE_DIRECTORY, 'GoogleService-Info.placeholder.plist'),
};

/** Returns the standard output of an installed package's executable. Its standard error goes to the terminal. */
function runExecutable(name, ...commandArguments) {
    return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), commandArguments, {
        cwd: ROOT_DIRECTORY,
        env: ENVIRONMENT,
        encoding: 'utf8',
    });
}

/** Runs prebuild on a copy of its inputs, so that a developer's own android/ and ios/ stay untouched. */
export function generateNativeProjects(projectDirectory) {
    for (const input of PREBUILD_INPUTS) {
        fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    runExecutable('expo', 'prebuild', projectDirectory, '--no-install');
}

export function exportBundles(exportDirectory) {
    runExecutable('expo', 'export', '--source-maps', '--output-dir', exportDirectory);
}

/** Returns the directory of each Android library that autolinking adds to the app. */
export function listAndroidLibraryDirectories() {
    const runAutolinking = (command) =>
        JSON.parse(runExecutable('expo-modules-autolinking', command, '--platform', 'android', '--json'));
    const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects ?? []);
    const dependencies = Object.values(runAutolinking('react-native-config').dependencies);
    const reactNativeProjects = dependencies.map(({ platforms }) => platforms.android);
    return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}
