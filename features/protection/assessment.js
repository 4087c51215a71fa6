/**
 * @typedef {{ minMv: number, maxMv: number }} Criteria The protected range of the OFF potential, limits included.
 * @typedef {'protected' | 'underProtected' | 'overProtected' | 'notMeasured'} ProtectionStatus
 */

/** @type {Criteria} Against a copper/copper sulphate electrode. */
export const DEFAULT_CRITERIA = { minMv: -1200, maxMv: -850 };

export const SHOCK_HAZARD_AC_V = 15;

const MIN_FLOWING_CURRENT_A = 0.05;
const MIN_DRIVING_VOLTAGE_V = 1;
const MIN_SUPPLIED_VOLTAGE_V = 0.1;

/** @returns {ProtectionStatus} The ON potential includes the IR drop, so it is never used. */
export function getProtectionStatus(offMv, criteria) {
    if (offMv === null) {
        return 'notMeasured';
    }
    if (offMv > criteria.maxMv) {
        return 'underProtected';
    }
    return offMv < criteria.minMv ? 'overProtected' : 'protected';
}

export function hasShockHazard({ acV }) {
    return acV !== null && acV >= SHOCK_HAZARD_AC_V;
}

/** @returns {('polarity' | 'anodeCircuit' | 'supply')[]} */
function getHints({ onMv, outV, outA }) {
    const hasNoCurrent = outV !== null && outA !== null && outA < MIN_FLOWING_CURRENT_A;
    return [
        onMv !== null && onMv > 0 && 'polarity',
        hasNoCurrent && outV >= MIN_DRIVING_VOLTAGE_V && 'anodeCircuit',
        hasNoCurrent && outV < MIN_SUPPLIED_VOLTAGE_V && 'supply',
    ].filter(Boolean);
}

/** `marginMv` is the distance to the nearer limit, from inside or outside the protected range. */
export function assessReading(reading, criteria) {
    const { onMv, offMv } = reading;
    return {
        status: getProtectionStatus(offMv, criteria),
        marginMv: offMv === null ? null : Math.min(Math.abs(offMv - criteria.minMv), Math.abs(offMv - criteria.maxMv)),
        irDropMv: offMv === null || onMv === null ? null : offMv - onMv,
        hasShockHazard: hasShockHazard(reading),
        hints: getHints(reading),
    };
}

/**
 * Returns the protected share of the measured records, or null when there are none. It is rounded down to 0.1, so
 * that one failing record never reads 100.
 *
 * @param {Record<ProtectionStatus, number>} recordCounts
 */
export function calculateProtectedPercent(recordCounts) {
    const measuredCount = recordCounts.protected + recordCounts.underProtected + recordCounts.overProtected;
    return measuredCount === 0 ? null : Math.floor((recordCounts.protected * 1000) / measuredCount) / 10;
}
