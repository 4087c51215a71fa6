import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const SCRIPT_TIMEOUT_MS = 60_000;

async function listenOnFreePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    return server;
}

/** Holds each port until all are known, so that they differ. */
async function findFreePorts(portCount) {
    const servers = await Promise.all(Array.from({ length: portCount }, listenOnFreePort));
    const ports = servers.map((server) => server.address().port);
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
}

/** Returns variables with which the script fails only at its database connection, so that it never starts a server. */
async function createVariables() {
    const [apiPort, previewPort, databasePort] = await findFreePorts(3);
    return {
        API_HOST: '127.0.0.1',
        API_PORT: apiPort,
        PREVIEW_PORT: previewPort,
        DATABASE_URL: `postgresql://127.0.0.1:${databasePort}/katovolt_dev`,
    };
}

function runScript(variables) {
    const { status, stderr } = spawnSync(process.execPath, ['dev/scripts/startDevelopment.mjs'], {
        env: { ...process.env, ...variables },
        encoding: 'utf8',
        timeout: SCRIPT_TIMEOUT_MS,
    });
    return { status, stderr };
}

test('a busy port is reported with the variable that changes it', async () => {
    const server = await listenOnFreePort();
    const { port } = server.address();

    const result = runScript({ ...(await createVariables()), API_PORT: port });
    server.close();

    expect(result).toEqual({
        status: 1,
        stderr: `Port ${port} is in use. Stop the process that uses it, or set API_PORT.\n`,
    });
});

test('one port for both the server and the preview is refused', async () => {
    const variables = await createVariables();

    const result = runScript({ ...variables, PREVIEW_PORT: variables.API_PORT });

    expect(result).toEqual({ status: 1, stderr: expect.stringMatching(/^API_PORT and PREVIEW_PORT are both/) });
});

test('an unreachable PostgreSQL is reported with the fix', async () => {
    const result = runScript(await createVariables());

    expect(result).toEqual({
        status: 1,
        stderr: expect.stringMatching(/^Cannot connect to PostgreSQL: .+\nStart PostgreSQL, or set DATABASE_URL/),
    });
});

test('a DATABASE_URL with a placeholder port is reported on one line', async () => {
    const result = runScript({ ...(await createVariables()), DATABASE_URL: 'postgresql://127.0.0.1:PORT/katovolt' });

    expect(result).toEqual({ status: 1, stderr: expect.stringMatching(/^DATABASE_URL: .+ numeric PORT\n$/) });
});
