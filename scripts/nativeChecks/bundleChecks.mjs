import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { readJson, ROOT_DIRECTORY } from './projectFiles.mjs';

const MAX_BUNDLE_SIZE_MB = 7;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|test|benchmarks)\/|\.test\.jsx?$/;

export function createBundleChecks(exportDirectory, platform) {
    const bundlePath = path.join(
        exportDirectory,
        readJson(exportDirectory, 'metadata.json').fileMetadata[platform].bundle,
    );
    const bundle = fs.readFileSync(bundlePath);
    const sizeMb = bundle.length / 1e6;

    return {
        'is Hermes bytecode': () => {
            assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_HEX);
        },
        [`is below ${MAX_BUNDLE_SIZE_MB} MB (${sizeMb.toFixed(2)} MB)`]: () => {
            assert.ok(sizeMb < MAX_BUNDLE_SIZE_MB, `the bundle has ${bundle.length} bytes`);
        },
        'holds nothing from dev/ or test/': () => {
            const { sources } = readJson(`${bundlePath}.map`);
            // This also confirms the path format that the pattern relies on.
            assert.ok(sources.includes('/services/ble/blePlxTransport.js'), 'the real transport is not a source');
            assert.deepEqual(
                sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
                [],
            );
        },
        'holds no test login': () => {
            for (const { username, password } of readJson(ROOT_DIRECTORY, 'dev/testLogins.json')) {
                assert.ok(!bundle.includes(password), `the bundle holds the password of ${username}`);
            }
        },
    };
}
