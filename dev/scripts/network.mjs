import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Binds `port`, releases it and returns its number. Port 0 selects a free port; no `host` means all interfaces. */
export async function probePort(port, host) {
    const server = createServer().listen(port, host);
    await once(server, 'listening');
    const boundPort = server.address().port;
    await once(server.close(), 'close');
    return boundPort;
}

/** Returns the port that `variableName` is set to, as `value`. Throws the fix if it is invalid or in use. */
export async function requireFreePort({ variableName, value, host }) {
    const port = Number(value);
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
        throw new Error(`${variableName} is "${value}". Set it to a number from 1 to 65535.`);
    }
    try {
        return await probePort(port, host);
    } catch (error) {
        if (error.code === 'EADDRINUSE') {
            throw new Error(`Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`);
        }
        throw error;
    }
}

/** Returns the URL at which this machine reaches a server that listens on `host`. */
export function formatOrigin(host, port) {
    if (WILDCARD_HOSTS.includes(host)) {
        return formatOrigin(isIPv6(host) ? '::1' : '127.0.0.1', port);
    }
    return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Returns the origins under which a browser can open this machine's `port`. */
export function listLocalOrigins(port) {
    const addresses = Object.values(networkInterfaces())
        .flat()
        .map(({ address }) => address);
    return ['localhost', ...addresses].map((host) => formatOrigin(host, port));
}
