import { COMMAND, getCorrelationLength } from '../protocol/commands';
import { encodeArchivePageRequest, MAX_UINT32 } from '../protocol/requests';
import { LinkRequest } from './LinkRequest';

// A duplicate directly follows its original, so it arrives within a few connection events.
const DUPLICATE_DELAY_MS = 250;

function ignoreResult() {}

/**
 * Most commands have no correlation field, so a late or duplicated response looks like the answer to the next request
 * of the same command. This guard tracks when such a response can still arrive.
 */
export function createStaleResponseGuard() {
    const unansweredCommands = new Set();
    let lastAnsweredCommand = null;
    let lastAnsweredAtMs = 0;
    let barrierRequest = null;
    let barrierOffset = MAX_UINT32;

    return {
        /** @param {LinkRequest} request A request that has left the window. */
        recordRelease(request, isAnswered) {
            // A page or chunk proves nothing: its response may answer an earlier request for the same offset.
            if (getCorrelationLength(request.command) > 0 && request !== barrierRequest) {
                return;
            }
            if (isAnswered || request.firstBusyAtMs !== null) {
                // The device answers in order, so no response to an earlier request can follow this one.
                unansweredCommands.clear();
                lastAnsweredCommand = request.command;
                lastAnsweredAtMs = Date.now();
            }
            if (request.hasUnansweredAttempt && request !== barrierRequest) {
                unansweredCommands.add(request.command);
            }
        },

        /** Returns whether an earlier attempt of `command` may still be answered, after any delay. */
        canReceiveLateResponse: (command) => unansweredCommands.has(command),

        /**
         * Returns a read of an archive index that no device holds and that this link has not used. The device repeats
         * the index in its refusal, so that response proves that no earlier one is still in flight.
         */
        createBarrierRequest() {
            barrierOffset -= 1;
            barrierRequest = new LinkRequest({
                command: COMMAND.ARCHIVE_PAGE,
                payload: encodeArchivePageRequest(barrierOffset, 1),
                resolve: ignoreResult,
                reject: ignoreResult,
            });
            return barrierRequest;
        },

        /** Returns for how long a duplicate of the last response to `command` may still arrive. */
        getDuplicateDelayMs(command) {
            if (command !== lastAnsweredCommand) {
                return 0;
            }
            return Math.max(0, DUPLICATE_DELAY_MS - Math.abs(Date.now() - lastAnsweredAtMs));
        },
    };
}
