import { getCorrelationLength } from '../protocol/commands';

// A duplicate directly follows its original, so it arrives within a few connection events.
const DUPLICATE_DELAY_MS = 250;

/**
 * Most commands have no correlation field, so a late or duplicated response looks like the answer to the next request
 * of the same command. This guard tracks when such a response can still arrive.
 */
export function createStaleResponseGuard() {
    const unansweredCommands = new Set();
    let lastAnsweredCommand = null;
    let lastAnsweredAtMs = 0;

    return {
        /** @param {import('./LinkRequest').LinkRequest} request A request that has left the window. */
        recordRelease(request, isAnswered) {
            if (isAnswered || request.firstBusyAtMs !== null) {
                // The device answers in order, so no response to an earlier request can follow this one.
                unansweredCommands.clear();
                lastAnsweredCommand = request.command;
                lastAnsweredAtMs = Date.now();
            }
            if (request.hasUnansweredAttempt && getCorrelationLength(request.command) === 0) {
                unansweredCommands.add(request.command);
            }
        },

        /** Returns whether an earlier attempt of `command` may still be answered, after any delay. */
        canReceiveLateResponse: (command) => unansweredCommands.has(command),

        /** Returns for how long a duplicate of the last response to `command` may still arrive. */
        getDuplicateDelayMs(command) {
            if (command !== lastAnsweredCommand || getCorrelationLength(command) > 0) {
                return 0;
            }
            return Math.max(0, DUPLICATE_DELAY_MS - Math.abs(Date.now() - lastAnsweredAtMs));
        },
    };
}
