import { isCancellation } from '../../utils/abort';
import { AppError } from '../../utils/errors';

const KEEP_AWAKE_TAG = 'device-operation';

/** Returns true while an operation changes the device. Disconnecting and signing out are unavailable until it ends. */
export function selectIsChangingDevice({ activeOperation }) {
    return activeOperation === 'write' || activeOperation === 'firmware';
}

/** The part of the connection store that gives one operation at a time exclusive use of the link. */
export function createOperationSlice(set, get, { keepAwake, crashReporter }) {
    let controller = null;

    return {
        /** @type {'download' | 'write' | 'firmware' | 'clear' | null} */
        activeOperation: null,

        assertNoActiveOperation() {
            const { activeOperation } = get();
            if (activeOperation) {
                throw new AppError('operation_in_progress', `operation ${activeOperation} is active`);
            }
        },

        /** Runs `task` as the active operation, and settles like it. */
        async runExclusively(name, task) {
            get().assertNoActiveOperation();
            controller = new AbortController();
            set({ activeOperation: name });
            try {
                return await task(controller.signal);
            } finally {
                controller = null;
                set({ activeOperation: null });
            }
        },

        /** Runs `operate({ client, signal })` as the active operation, with the screen kept awake. */
        async runOperation(name, operate) {
            const { client } = get();
            if (!client) {
                throw new AppError('not_connected', `operation ${name} needs a connection`);
            }
            return get().runExclusively(name, async (signal) => {
                keepAwake.activate(KEEP_AWAKE_TAG);
                try {
                    return await operate({ client, signal });
                } catch (error) {
                    // The connection store has already recorded an error that closed the link.
                    if (!isCancellation(error) && get().client) {
                        crashReporter.recordError(error);
                    }
                    throw error;
                } finally {
                    keepAwake.deactivate(KEEP_AWAKE_TAG);
                }
            });
        },

        cancelOperation: () => controller?.abort(),
    };
}
