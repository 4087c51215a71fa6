// Starts the accounts server and the dev entry. docs/server.md lists the environment variables.
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import runConcurrently from 'concurrently';

import { requireServerPackages, SERVER_DIRECTORY } from '../../scripts/serverPython.mjs';
import {
    createServerEnvironment,
    dropTemporaryDatabase,
    getDatabaseUrl,
    getTemporaryDatabaseUrl,
    prepareDatabase,
    readTestLogins,
    SERVER_ARGUMENTS,
    SERVER_PACKAGES,
    waitForUrl,
} from './devServer.mjs';
import { formatOrigin, listLocalOrigins, requireFreePort } from './network.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Skia draws with CanvasKit in a browser, and Expo serves it from dev/public. */
function copyCanvasKit() {
    const scriptPath = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.js');
    cpSync(dirname(scriptPath), join(ROOT_DIRECTORY, 'dev/public'), { recursive: true });
}

async function printSummaryWhenReady({ apiHost, apiPort, previewPort }, signal) {
    const apiUrl = formatOrigin(apiHost, apiPort);
    const previewUrl = formatOrigin('localhost', previewPort);
    await Promise.all([waitForUrl(`${apiUrl}/health`, signal), waitForUrl(`${previewUrl}/status`, signal)]);

    const lines = [
        'Katovolt is running. Press Ctrl-C to stop it.',
        `  Preview  ${previewUrl}`,
        `  Server   ${apiUrl}`,
        ...readTestLogins().map(({ username, password }) => `  Login    ${username} / ${password}`),
    ];
    console.log(`\n${lines.join('\n')}\n`);
}

/** Runs both processes until a signal arrives or one of them exits. */
async function runProcesses({ databaseUrl, apiHost, apiPort, previewPort }) {
    const server = {
        name: 'server',
        command: `exec .venv/bin/python ${SERVER_ARGUMENTS.join(' ')}`,
        cwd: SERVER_DIRECTORY,
        env: createServerEnvironment({
            databaseUrl,
            host: apiHost,
            port: apiPort,
            corsOrigins: listLocalOrigins(previewPort),
        }),
    };
    const app = {
        name: 'app',
        command: `exec node_modules/.bin/expo start dev --port ${previewPort}`,
        cwd: ROOT_DIRECTORY,
        env: {
            EXPO_PUBLIC_API_PORT: String(apiPort),
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
        },
    };
    await runConcurrently([server, app], { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] }).result;
}

async function main() {
    const { values: options } = parseArgs({ options: { 'temporary-database': { type: 'boolean' } } });
    const isTemporary = options['temporary-database'];

    requireServerPackages(SERVER_PACKAGES);
    const apiHost = process.env.API_HOST || '127.0.0.1';
    const config = {
        apiHost,
        apiPort: await requireFreePort({
            variableName: 'API_PORT',
            value: process.env.API_PORT || 8000,
            host: apiHost,
        }),
        previewPort: await requireFreePort({ variableName: 'PREVIEW_PORT', value: process.env.PREVIEW_PORT || 8081 }),
        databaseUrl: isTemporary ? getTemporaryDatabaseUrl() : getDatabaseUrl(),
    };
    copyCanvasKit();

    // With these listeners a signal no longer ends this process before the temporary database is dropped.
    const shutdown = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signalName, () => shutdown.abort());
    }

    try {
        prepareDatabase(config.databaseUrl);
        printSummaryWhenReady(config, shutdown.signal).catch((error) => {
            if (!shutdown.signal.aborted) {
                console.error(error.message);
            }
        });
        // concurrently prints how each process ended. Only a signal is a normal reason for them to stop.
        await Promise.allSettled([runProcesses(config)]);
        process.exitCode = shutdown.signal.aborted ? 0 : 1;
    } finally {
        shutdown.abort();
        if (isTemporary) {
            dropTemporaryDatabase();
        }
    }
}

try {
    await main();
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
