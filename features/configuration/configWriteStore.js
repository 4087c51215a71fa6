import { evaluateDraft, getCycleWarning } from './configDraft';
import { CONFIG_FIELDS } from './configFields';
import { createStoreHook } from '../../hooks/useStores';
import { AppError, getErrorCode, getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';
import { hasPermission } from '../auth/permissions';

const INITIAL_STATE = {
    /** @type {'idle' | 'reading' | 'confirming' | 'writing' | 'finished'} */
    stage: 'idle',
    /** `{ oldConfig, changes: { field, oldValue, newValue }[], cycleWarning }`. A confirmation sends `changes`. */
    review: null,
    /** `{ changes: ConfigChange[], error }` of the reviewed write. `changes` is empty when nothing was sent. */
    outcome: null,
};

export const useConfigWriteStore = createStoreHook('configWrite');

/** The read-back decides, because a write can be applied although its response is lost or its resend is refused. */
function getVerifiedResult({ oldValue, newValue }, storedValue, writeError) {
    if (storedValue === newValue) {
        return { result: 'ok', storedValue };
    }
    if (writeError && storedValue === oldValue) {
        return { result: 'failed', storedValue, errorCode: getErrorCode(writeError) };
    }
    return { result: 'mismatch', storedValue };
}

function findUnrequestedChanges(oldConfig, config, sentFields) {
    const fields = CONFIG_FIELDS.filter((field) => !(field in sentFields) && config[field] !== oldConfig[field]);
    return fields.map((field) => ({ field, oldValue: oldConfig[field], storedValue: config[field] }));
}

/** Takes a draft through a fresh read, the confirmation, the write and the read-back. No action rejects. */
export function createConfigWriteStore({ showError, auth, connection, deviceConfig, configDraft, changeLog }) {
    let reviewController = null;

    async function readReview(signal) {
        auth.getState().assertPermission('writeConfig');
        const { client, assertNoActiveOperation } = connection.getState();
        assertNoActiveOperation();
        if (!client) {
            throw new AppError('not_connected', 'reviewing a draft needs a connection');
        }
        const config = await deviceConfig.getState().readConfig(client, { signal });
        const { values, editedFields, isValid } = evaluateDraft(config, configDraft.getState().entries);
        if (editedFields.length === 0) {
            throw new AppError('draft_unchanged', 'the draft equals the device configuration');
        }
        if (!isValid) {
            throw new AppError('draft_invalid', 'the draft is invalid when merged with the device configuration');
        }
        return {
            oldConfig: config,
            changes: editedFields.map((field) => ({ field, oldValue: config[field], newValue: values[field] })),
            cycleWarning: getCycleWarning(values),
        };
    }

    /** After a failed read-back the device may hold either configuration, so the form's values are read again. */
    async function readConfigBack(client, signal) {
        try {
            return await deviceConfig.getState().readConfig(client, { signal });
        } catch (error) {
            deviceConfig.getState().refreshConfig();
            throw error;
        }
    }

    /** Calls `onLogged` with the logged changes before sending, and again with their results after the read-back. */
    async function writeAndVerify({ client, signal }, { oldConfig, changes }, onLogged) {
        const { beginChanges, finishChange, addUnrequestedChange } = changeLog.getState();
        const loggedChanges = await beginChanges(client.info.serial, changes);
        onLogged(loggedChanges);

        const changedFields = Object.fromEntries(changes.map(({ field, newValue }) => [field, newValue]));
        const [{ reason: writeError }] = await Promise.allSettled([client.writeConfig(changedFields, { signal })]);
        const config = await readConfigBack(client, signal);
        const results = changes.map((change) => getVerifiedResult(change, config[change.field], writeError));
        const unrequestedChanges = findUnrequestedChanges(oldConfig, config, changedFields);
        const finishedChanges = await Promise.all([
            ...loggedChanges.map(({ id }, index) => finishChange(id, results[index])),
            ...unrequestedChanges.map((change) => addUnrequestedChange(loggedChanges[0].batchId, change)),
        ]);
        onLogged(finishedChanges);
        if (results.some(({ result }) => result === 'failed')) {
            throw writeError;
        }
    }

    const store = createSelectorStore((set, get) => ({
        ...INITIAL_STATE,

        /** Reads the configuration again and asks for confirmation, if the draft still gives valid changes. */
        async reviewDraft() {
            if (get().stage !== 'idle') {
                return;
            }
            reviewController = new AbortController();
            const { signal } = reviewController;
            set({ stage: 'reading' });
            try {
                const review = await readReview(signal);
                if (!signal.aborted) {
                    set({ stage: 'confirming', review, outcome: null });
                }
            } catch (error) {
                if (!signal.aborted) {
                    set({ stage: 'idle' });
                    showError(error);
                }
            }
        },

        async confirmWrite() {
            if (get().stage !== 'confirming') {
                return;
            }
            const { review } = get();
            const outcome = { changes: [], error: null };
            set({ stage: 'writing' });
            try {
                auth.getState().assertPermission('writeConfig');
                await connection.getState().runOperation('write', (operation) =>
                    writeAndVerify(operation, review, (loggedChanges) => {
                        outcome.changes = loggedChanges;
                    }),
                );
            } catch (error) {
                outcome.error = getErrorInfo(error);
            }
            if (get().stage === 'writing') {
                configDraft.getState().finishWrite(outcome.error?.details.field ?? null);
                set({ stage: 'finished', outcome });
            }
        },

        /** Ends a review that has not been confirmed. */
        cancelReview() {
            if (get().stage === 'reading' || get().stage === 'confirming') {
                reviewController.abort();
                set({ stage: 'idle' });
            }
        },

        dismissOutcome() {
            if (get().stage === 'finished') {
                set({ stage: 'idle' });
            }
        },
    }));

    // Another phone can change the device between two connections, so a review holds for one connection only.
    connection.subscribe((state) => state.client, store.getState().cancelReview);
    auth.subscribe((state) => hasPermission(state.user, 'writeConfig'), store.getState().cancelReview);
    connection.subscribe(
        (state) => state.device?.serial,
        () => store.setState(INITIAL_STATE),
    );
    return store;
}
