import { createAlertDetector } from './alerts';
import { createPhoneClock } from './phoneClock';
import { startPolling } from './startPolling';
import { createStoreHook } from '../../hooks/useStores';
import { getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

/**
 * A value that the device did not measure is null.
 *
 * @typedef {object} LiveReading
 * @property {string} deviceSerial
 * @property {number} ts Unix milliseconds on the device's clock.
 * @property {number} receivedAtMs Unix milliseconds on the phone's clock.
 * @property {?number} onMv
 * @property {?number} offMv
 * @property {?number} outV
 * @property {?number} outA
 * @property {?number} acV
 * @property {number} batteryPct
 * @property {?number} tempC
 * @property {number} alarmFlags The bits of `ALARM_FLAG`.
 */

const CHART_DURATION_MS = 300_000;

const INITIAL_STATE = {
    /** @type {LiveReading | null} The current device's latest reading. Only a new reading or device replaces it. */
    reading: null,
    /** True after 3 s without a reading, and whenever polling is stopped. */
    isStale: true,
    /** The age of `reading` at `nowMs`. */
    ageMs: 0,
    /** @type {{ timeMs: number, onMv?: ?number, offMv?: ?number, isGap?: boolean }[]} A gap has no values. */
    points: [],
    /** @type {{ alerts: string[], acV: ?number } | null} Only a reading with a new alarm or hazard replaces it. */
    alertEvent: null,
    isPaused: false,
    /** Why the latest poll failed while the link stayed up. */
    error: null,
};

export const useLiveStore = createStoreHook('live');

/** Polls the connected device unless the user paused, the app is inactive or an operation holds the link. */
export function createLiveStore({ connection, lifecycle, crashReporter }) {
    const phoneClock = createPhoneClock();
    let detectNewAlerts = createAlertDetector();
    let polledClient = null;
    let stopPolling = null;

    const store = createSelectorStore((set) => ({
        ...INITIAL_STATE,
        /** The phone's time at the latest reading or `refreshTime` call. The chart ends here. */
        nowMs: Date.now(),

        setPaused: (isPaused) => set({ isPaused }),
        refreshTime: () => set(advanceTimeline()),
    }));

    /** Returns `nowMs`, `ageMs` and `points` for the current time. The points follow a change of the phone's clock. */
    function advanceTimeline() {
        const previous = store.getState();
        const { nowMs, jumpMs } = phoneClock.readTime();
        const shiftPoint = (point) => ({ ...point, timeMs: point.timeMs + jumpMs });
        const points = jumpMs === 0 ? previous.points : previous.points.map(shiftPoint);
        return {
            nowMs,
            ageMs: previous.ageMs + nowMs - previous.nowMs - jumpMs,
            points: points.filter(({ timeMs }) => timeMs >= nowMs - CHART_DURATION_MS),
        };
    }

    function publishReading({ unixSeconds, ...values }) {
        const { nowMs, points } = advanceTimeline();
        const alerts = detectNewAlerts(values);
        store.setState({
            reading: { ...values, deviceSerial: polledClient.info.serial, ts: unixSeconds * 1000, receivedAtMs: nowMs },
            points: [...points, { timeMs: nowMs, onMv: values.onMv, offMv: values.offMv }],
            nowMs,
            ageMs: 0,
            isStale: false,
            error: null,
            ...(alerts.length > 0 && { alertEvent: { alerts, acV: values.acV } }),
        });
    }

    function publishError(error) {
        const errorInfo = getErrorInfo(error);
        if (errorInfo.code !== store.getState().error?.code) {
            crashReporter.recordError(error);
            store.setState({ error: errorInfo });
        }
    }

    function markStale() {
        const { isStale, points } = store.getState();
        if (!isStale) {
            const gapPoints = points.slice(-1).map(({ timeMs }) => ({ timeMs: timeMs + 1, isGap: true }));
            store.setState({ isStale: true, points: [...points, ...gapPoints] });
        }
    }

    function updatePolling() {
        const { client, activeOperation } = connection.getState();
        const canPoll = lifecycle.getState().isActive && !activeOperation && !store.getState().isPaused;
        const nextClient = canPoll ? client : null;
        if (nextClient === polledClient) {
            return;
        }
        stopPolling?.();
        polledClient = nextClient;
        stopPolling =
            nextClient &&
            startPolling(nextClient, { onReading: publishReading, onError: publishError, onStale: markStale });
        markStale();
        store.setState({ error: null, ...(nextClient && advanceTimeline()) });
    }

    function resetState(nextState) {
        detectNewAlerts = createAlertDetector();
        store.setState(nextState);
    }

    connection.subscribe(
        (state) => state.device?.serial,
        () => resetState(INITIAL_STATE),
    );
    // A pause and the reported alerts last through a link loss, but not through the user's Disconnect.
    connection.subscribe(
        ({ state }) => state,
        (state) => state === 'idle' && resetState({ isPaused: false }),
    );
    lifecycle.subscribe((state) => state.isActive, phoneClock.recordSuspension);
    connection.subscribe(updatePolling);
    lifecycle.subscribe(updatePolling);
    store.subscribe((state) => state.isPaused, updatePolling);
    return store;
}
