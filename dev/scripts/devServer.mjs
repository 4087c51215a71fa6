// The accounts server with development settings, for `npm run dev`, the end-to-end tests and the benchmark.
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { runServerModule } from '../../scripts/serverPython.mjs';

export const SERVER_PACKAGES = ['alembic', 'fastapi', 'psycopg', 'uvicorn'];
export const SERVER_ARGUMENTS = ['-m', 'uvicorn', '--factory', 'katovolt_server.app:create_app'];

const DEFAULT_DATABASE_NAME = 'katovolt_dev';
const DATABASE_URL_PATTERN = /^(?<server>postgres(?:ql)?(?:\+psycopg)?:\/\/[^/?]*)\/?(?<name>[^?]*)(?<query>.*)$/;
const TEMPORARY_DATABASE_PREFIX = 'katovolt_tmp_';
// Public, like the test logins. It is constant so that sessions survive a restart.
const DEV_SIGNING_SECRET = 'katovolt-development-only-signing-secret';
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Returns DATABASE_URL or its default. `databaseName` selects another database on the same server. */
export function getDatabaseUrl(databaseName) {
    const match = DATABASE_URL_PATTERN.exec(process.env.DATABASE_URL?.trim() || 'postgresql://');
    if (!match) {
        throw new Error('DATABASE_URL must start with postgresql:// or postgres://.');
    }
    const { server, name, query } = match.groups;
    return `${server}/${databaseName ?? (name || DEFAULT_DATABASE_NAME)}${query}`;
}

/**
 * Returns the URL of this run's temporary database. The first call stores a random TEMPORARY_DATABASE_ID in the
 * environment, so child processes resolve the same URL. The fixed prefix keeps other databases from being dropped.
 */
export function getTemporaryDatabaseUrl() {
    process.env.TEMPORARY_DATABASE_ID ||= randomBytes(6).toString('hex');
    return getDatabaseUrl(TEMPORARY_DATABASE_PREFIX + process.env.TEMPORARY_DATABASE_ID);
}

/** Returns the module's standard output. Throws its standard error if it fails. */
function runDatabaseModule(moduleArguments, { databaseUrl, input }) {
    const { status, stdout, stderr, error } = runServerModule(moduleArguments, {
        env: { ...process.env, DATABASE_URL: databaseUrl, PYTHONPATH: fileURLToPath(new URL('.', import.meta.url)) },
        stdio: 'pipe',
        input,
    });
    if (status !== 0) {
        throw error ?? new Error(stderr.trim() || `${moduleArguments[0]} was interrupted.`);
    }
    return stdout;
}

/** Creates the database if it is missing, migrates it, and seeds an empty accounts table with the test logins. */
export function prepareDatabase(databaseUrl) {
    runDatabaseModule(['dev_database', 'prepare'], { databaseUrl });
}

export function dropTemporaryDatabase() {
    runDatabaseModule(['dev_database', 'drop'], { databaseUrl: getTemporaryDatabaseUrl() });
}

/** Runs the admin command on the temporary database and returns its output. `password` is its standard input. */
export function runAdminCommand(commandArguments, { password } = {}) {
    return runDatabaseModule(['katovolt_server.admin', ...commandArguments], {
        databaseUrl: getTemporaryDatabaseUrl(),
        input: password,
    });
}

export function readTestLogins() {
    return JSON.parse(readFileSync(new URL('../testLogins.json', import.meta.url), 'utf8'));
}

export function createServerEnvironment({ databaseUrl, host, port, corsOrigins = [] }) {
    return {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SIGNING_SECRET: DEV_SIGNING_SECRET,
        CORS_ORIGINS: corsOrigins.join(','),
        UVICORN_HOST: host,
        UVICORN_PORT: String(port),
    };
}

/** Resolves once `url` responds with a 2xx status. Rejects after STARTUP_TIMEOUT_MS, or when `signal` aborts. */
export async function waitForUrl(url, signal) {
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
        const response = await fetch(url, { signal }).catch(() => null);
        if (response?.ok) {
            return;
        }
        await sleep(POLL_INTERVAL_MS, undefined, { signal });
    }
    throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
}
