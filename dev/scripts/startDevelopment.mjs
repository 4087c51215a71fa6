// Starts the accounts server and the dev entry. docs/server.md lists the environment variables.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { PYTHON_PATH, requireServerPackages, SERVER_DIRECTORY } from '../../scripts/serverPython.mjs';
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
const CHILD_STDIO = ['ignore', 'inherit', 'inherit'];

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

function spawnServer({ databaseUrl, apiHost, apiPort, previewPort }) {
    const corsOrigins = listLocalOrigins(previewPort);
    return spawn(PYTHON_PATH, SERVER_ARGUMENTS, {
        cwd: SERVER_DIRECTORY,
        env: createServerEnvironment({ databaseUrl, host: apiHost, port: apiPort, corsOrigins }),
        stdio: CHILD_STDIO,
    });
}

function spawnExpo({ apiPort, previewPort }) {
    return spawn(join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), ['start', 'dev', '--port', String(previewPort)], {
        cwd: ROOT_DIRECTORY,
        env: {
            ...process.env,
            EXPO_PUBLIC_API_PORT: String(apiPort),
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
        },
        stdio: CHILD_STDIO,
    });
}

/** Waits until `signal` aborts or one of `childProcesses` exits, then stops them all. */
async function superviseProcesses(childProcesses, signal) {
    const exits = childProcesses.map((childProcess) => once(childProcess, 'exit'));
    try {
        await Promise.race([...exits, once(signal, 'abort')]);
    } finally {
        // Ctrl-C has already sent them SIGINT, and a second SIGINT would make uvicorn skip its shutdown.
        childProcesses.forEach((childProcess) => childProcess.kill('SIGTERM'));
        await Promise.allSettled(exits);
    }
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
    if (config.apiPort === config.previewPort) {
        throw new Error(`API_PORT and PREVIEW_PORT are both ${config.apiPort}. Set one of them to another port.`);
    }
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
        await superviseProcesses([spawnServer(config), spawnExpo(config)], shutdown.signal);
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
