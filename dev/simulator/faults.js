import { createRandomGenerator } from './random';

/** The part of a device's state that `clearFaults` restores. */
export const NO_FAULTS = {
    /** Faults that apply a limited number of times: `{ type, count, command, ...parameters }`. */
    scheduledFaults: [],
    frameFaultRates: { corruptionRate: 0, lossRate: 0, duplicationRate: 0 },
    getFaultRandom: null,
    responseDelayMs: 0,
    connectDelayMs: 300,
    pairingDelayMs: 0,
    areWritesStalled: false,
    hasWrongProof: false,
    dropLinkRecordIndex: null,
    dropLinkFirmwareOffset: null,
    storedValueOverrides: {},
    reportedRecordCount: null,
    emptyPageIndex: null,
    rebootOutcome: 'new_image',
};

/** Returns the first scheduled fault of `type` that applies to `command`, and uses up one of its repetitions. */
export function takeFault({ getState, setState }, type, command) {
    const { scheduledFaults } = getState();
    const fault = scheduledFaults.find((other) => other.type === type && (other.command ?? command) === command);
    if (fault) {
        const updatedFaults = scheduledFaults.map((other) =>
            other === fault ? { ...fault, count: fault.count - 1 } : other,
        );
        setState({ scheduledFaults: updatedFaults.filter(({ count }) => count > 0) });
    }
    return fault;
}

export function flipBit(bytes, bitIndex) {
    const copy = bytes.slice();
    copy[bitIndex >> 3] ^= 1 << (bitIndex & 7);
    return copy;
}

/** Returns the frames that arrive when `frame` is sent under the device's `frameFaultRates`. */
export function applyFaultRates({ frameFaultRates, getFaultRandom }, frame) {
    if (!getFaultRandom) {
        return [frame];
    }
    if (getFaultRandom() < frameFaultRates.lossRate) {
        return [];
    }
    if (getFaultRandom() < frameFaultRates.corruptionRate) {
        return [flipBit(frame, Math.floor(getFaultRandom() * frame.length * 8))];
    }
    return getFaultRandom() < frameFaultRates.duplicationRate ? [frame, frame] : [frame];
}

/**
 * In these controls `command` limits a fault to one `COMMAND`, and `count` is how often it applies: once by default,
 * and until `clearFaults` for Infinity.
 *
 * @param {import('./deviceState').DeviceStore} store
 */
export function createFaultControls({ getState, setState }) {
    function scheduleFault(type, { count = 1, ...parameters } = {}) {
        if (count > 0) {
            setState({ scheduledFaults: [...getState().scheduledFaults, { type, count, ...parameters }] });
        }
    }

    return {
        clearFaults: () => setState(NO_FAULTS),

        /** Corrupts, loses and duplicates frames in both directions, each with a probability in [0, 1]. */
        setFrameFaultRates({ corruptionRate = 0, lossRate = 0, duplicationRate = 0, seed = 1 }) {
            const frameFaultRates = { corruptionRate, lossRate, duplicationRate };
            setState({ frameFaultRates, getFaultRandom: createRandomGenerator(seed) });
        },

        /** Delays every response. */
        setResponseDelay: (responseDelayMs) => setState({ responseDelayMs }),

        /** Executes the next request, but loses its response. */
        dropNextResponse: ({ command, count } = {}) => scheduleFault('drop', { command, count }),

        /** Sends the next response with a bad CRC. */
        corruptNextResponse: ({ command, count } = {}) => scheduleFault('corrupt', { command, count }),

        /** Sends the next response twice. */
        duplicateNextResponse: ({ command, count } = {}) => scheduleFault('duplicate', { command, count }),

        /** Delays the next response. Responses keep their order, so later ones wait for it. */
        delayNextResponse: (delayMs, { command, count } = {}) => scheduleFault('delay', { delayMs, command, count }),

        /**
         * Answers the next request with the error `STATUS` `status`, without executing it. For a config write with
         * status 0x04, `field` is the rejected field; the default is the first written one.
         */
        forceStatus: (status, { command, count, field } = {}) =>
            scheduleFault('status', { status, command, count, field }),

        /** Drops the link once, instead of sending the page that holds the record with this absolute index. */
        dropLinkAtRecord: (dropLinkRecordIndex) => setState({ dropLinkRecordIndex }),

        /** Drops the link once, instead of acknowledging the chunk that holds this byte of the image. */
        dropLinkAtFirmwareOffset: (dropLinkFirmwareOffset) => setState({ dropLinkFirmwareOffset }),

        /** Sets how long connecting takes. With Infinity an attempt never settles. */
        setConnectDelay: (connectDelayMs) => setState({ connectDelayMs }),

        /** Rejects the next connection attempt with the `TransportError` code `code`. */
        failNextConnect: ({ code = 'connect_failed', count } = {}) => scheduleFault('connect', { code, count }),

        /** Sets how long a connection's first write waits for the system's pairing dialog. */
        setPairingDelay: (pairingDelayMs) => setState({ pairingDelayMs }),

        /** Rejects the next connection's first write with `code`: `pairing_failed` or `bond_lost`. */
        failNextPairing: ({ code = 'pairing_failed', count } = {}) => scheduleFault('pairing', { code, count }),

        /** While set, writes are not delivered and never settle. */
        setWritesStalled: (areWritesStalled) => setState({ areWritesStalled }),

        /** While set, the device accepts the phone's proof but answers with a wrong one. */
        setWrongProof: (hasWrongProof) => setState({ hasWrongProof }),

        /** When a config write includes one of these fields, acknowledges it but stores the value given here. */
        setStoredValueOverrides: (storedValueOverrides) => setState({ storedValueOverrides }),

        /** @param {'new_image' | 'old_image' | 'never_returns'} rebootOutcome The result of a firmware update. */
        setRebootOutcome: (rebootOutcome) => setState({ rebootOutcome }),
    };
}
