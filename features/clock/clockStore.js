import { calculateClockDriftS, classifyDrift } from './clockDrift';
import { getPhoneUtcOffsetMinutes } from './wallClock';
import { createStoreHook } from '../../hooks/useStores';
import { waitMs } from '../../utils/abort';
import { AppError, getErrorCode, getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

const INITIAL_STATE = {
    /** @type {{ driftS: number, utcOffsetMinutes: number } | null} A new object for each read. */
    measurement: null,
    readError: null,
    isWriting: false,
    writeError: null,
};

export const useClockStore = createStoreHook('clock');

function getPhoneTime() {
    const nowMs = Date.now();
    return { unixSeconds: Math.round(nowMs / 1000), utcOffsetMinutes: getPhoneUtcOffsetMinutes(nowMs) };
}

function matchesPhoneTime({ driftS, utcOffsetMinutes }) {
    return classifyDrift(driftS) === 'synchronized' && utcOffsetMinutes === getPhoneTime().utcOffsetMinutes;
}

/** Holds the current device's clock drift, which is read on each connection, and sets its clock. */
export function createClockStore({ auth, connection, changeLog, lifecycle }) {
    const isCurrentClient = (client) => connection.getState().client === client;

    async function measureDrift(client, signal) {
        const clockReading = await client.readClock({ signal });
        const { utcOffsetMinutes } = clockReading;
        const measurement = { driftS: calculateClockDriftS(clockReading), utcOffsetMinutes };
        if (isCurrentClient(client)) {
            store.setState({ measurement, readError: null });
        }
        return measurement;
    }

    /** After a failed read-back the drift is unknown, so the measurement from before the set command is replaced. */
    async function readClockBack(client, signal) {
        try {
            return await measureDrift(client, signal);
        } catch (cause) {
            store.setState({ measurement: null });
            store.getState().refreshClock();
            throw new AppError('clock_unverified', 'read-back failed after the clock set command', { cause });
        }
    }

    /** Resolves only if the read-back shows the phone's time and zone. */
    async function writeClock({ client, signal }) {
        const { beginChanges, finishChange } = changeLog.getState();
        const { driftS } = await measureDrift(client, signal);
        const [change] = await beginChanges(client.info.serial, [
            { field: 'clock', oldValue: String(driftS), newValue: '0' },
        ]);
        // The command carries whole seconds, so it is exact only at the start of one.
        await waitMs(1000 - (Date.now() % 1000), signal);
        // The read-back decides, whatever the acknowledgement says. Without one, the change stays unverified.
        const [{ reason: commandError }] = await Promise.allSettled([client.setClock(getPhoneTime, { signal })]);
        const readBack = await readClockBack(client, signal);
        const storedValue = String(readBack.driftS);
        if (matchesPhoneTime(readBack)) {
            await finishChange(change.id, { result: 'ok', storedValue });
            return;
        }
        const error = commandError ?? new AppError('clock_mismatch', 'read-back differs from the written time or zone');
        const result = commandError ? 'failed' : 'mismatch';
        await finishChange(change.id, { result, storedValue, errorCode: getErrorCode(error) });
        throw error;
    }

    const store = createSelectorStore((set, get) => ({
        ...INITIAL_STATE,

        async refreshClock() {
            const { client } = connection.getState();
            if (!client) {
                return;
            }
            set({ readError: null });
            try {
                await measureDrift(client);
            } catch (error) {
                if (isCurrentClient(client)) {
                    set({ readError: getErrorInfo(error) });
                }
            }
        },

        /** Resolves with true once the clock is set and verified. A refusal or a failure becomes `writeError`. */
        async setToPhoneTime() {
            if (get().isWriting) {
                return false;
            }
            set({ isWriting: true, writeError: null });
            try {
                auth.getState().assertPermission('setClock');
                await connection.getState().runOperation('write', writeClock);
                return true;
            } catch (error) {
                // A sign-out that waited for the write may already have reset the store.
                if (get().isWriting) {
                    set({ writeError: getErrorInfo(error) });
                }
                return false;
            } finally {
                set({ isWriting: false });
            }
        },
    }));

    connection.subscribe(
        (state) => state.device?.serial,
        () => store.setState(INITIAL_STATE),
    );
    connection.subscribe((state) => state.client, store.getState().refreshClock);
    // The user may have changed the phone's clock while the app was in the background.
    lifecycle.subscribe(
        (state) => state.isActive,
        (isActive) => isActive && !connection.getState().activeOperation && store.getState().refreshClock(),
    );
    return store;
}
