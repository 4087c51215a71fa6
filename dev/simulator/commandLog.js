import { isWindowedCommand, readCorrelation } from '../../services/protocol/commands';

const MAX_ENTRY_COUNT = 2000;

/**
 * @typedef {object} CommandLogEntry
 * @property {number} command
 * @property {Uint8Array} payload
 * @property {?number} offset The offset of an archive page or a firmware chunk.
 * @property {boolean} isAuthenticated Whether the handshake had succeeded when the request arrived.
 * @property {number} receivedAtMs
 */

export function createCommandLog() {
    const entries = [];
    const countsByCommand = new Map();

    return {
        logCommand(command, payload, isAuthenticated) {
            const offset = isWindowedCommand(command) ? readCorrelation(command, payload, 0) : null;
            entries.push({ command, payload, offset, isAuthenticated, receivedAtMs: Date.now() });
            if (entries.length > MAX_ENTRY_COUNT) {
                entries.shift();
            }
            countsByCommand.set(command, (countsByCommand.get(command) ?? 0) + 1);
        },

        /**
         * Returns the last 2,000 received requests, oldest first; with `command`, only those of that `COMMAND`.
         *
         * @returns {CommandLogEntry[]}
         */
        getCommandLog: (command) => entries.filter((entry) => command === undefined || entry.command === command),

        /** Returns how many requests of `command` were received, including those that the log no longer holds. */
        getCommandCount: (command) => countsByCommand.get(command) ?? 0,

        clearCommandLog() {
            entries.length = 0;
            countsByCommand.clear();
        },
    };
}
