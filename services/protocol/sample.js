/**
 * One measurement. A value that the device did not measure is null.
 *
 * @typedef {{ unixSeconds: number, onMv: ?number, offMv: ?number, outV: ?number, outA: ?number, acV: ?number }} Sample
 */

export const SAMPLE_LENGTH = 14;
export const NOT_MEASURED = -32768;

/** The bits of a live reading's `alarmFlags`. */
export const ALARM_FLAG = { ON: 0b001, OFF: 0b010, AC: 0b100 };

/** Returns the i16 at `offset` divided by `scale`, or null when it was not measured. */
export function decodeMeasurement(view, offset, scale) {
    const wireValue = view.getInt16(offset, true);
    return wireValue === NOT_MEASURED ? null : wireValue / scale;
}

/**
 * @param {DataView} view
 * @param {number} offset
 * @returns {Sample}
 */
export function decodeSample(view, offset) {
    return {
        unixSeconds: view.getUint32(offset, true),
        onMv: decodeMeasurement(view, offset + 4, 1),
        offMv: decodeMeasurement(view, offset + 6, 1),
        outV: decodeMeasurement(view, offset + 8, 100),
        outA: decodeMeasurement(view, offset + 10, 100),
        acV: decodeMeasurement(view, offset + 12, 100),
    };
}
