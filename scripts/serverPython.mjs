import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));
export const PYTHON_PATH = `${SERVER_DIRECTORY}/.venv/bin/python`;

const INSTALL_COMMAND = 'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Runs `python -m ...moduleArguments` in server/ and returns the `spawnSync` result. */
export function runServerModule(moduleArguments, spawnOptions = {}) {
    return spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
        cwd: SERVER_DIRECTORY,
        encoding: 'utf8',
        stdio: 'inherit',
        ...spawnOptions,
    });
}

/** Exits with the install command unless server/.venv can import every one of `moduleNames`. */
export function requireServerPackages(moduleNames) {
    const source = 'import importlib.util, sys; sys.exit(not all(map(importlib.util.find_spec, sys.argv[1:])))';
    if (spawnSync(PYTHON_PATH, ['-c', source, ...moduleNames], { cwd: SERVER_DIRECTORY }).status !== 0) {
        console.error(`The server's Python packages are missing. Install them with:\n  ${INSTALL_COMMAND}`);
        process.exit(1);
    }
}
