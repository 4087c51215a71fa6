import { StyleSheet, View } from 'react-native';

import AcVoltageCard from './AcVoltageCard';
import LiveChartCard from './LiveChartCard';
import PotentialCard from './PotentialCard';
import SecondaryValues from './SecondaryValues';
import StatusCard from './StatusCard';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { assessReading } from '../../protection/assessment';
import ProtectionHint from '../../protection/components/ProtectionHint';
import ShockHazardWarning from '../../protection/components/ShockHazardWarning';
import { useCriteria } from '../../protection/criteriaStore';
import { useLiveLayout } from '../useLiveLayout';

const EMPTY_READING = {
    onMv: null,
    offMv: null,
    outV: null,
    outA: null,
    acV: null,
    batteryPct: null,
    tempC: null,
    alarmFlags: 0,
};

/** `ageText` is the age of a stale reading, and otherwise null. */
export default function LiveDashboard({ liveState, ageText }) {
    const { gap, isNarrow } = useLiveLayout();
    const { isStale, points, nowMs } = liveState;
    const reading = liveState.reading ?? EMPTY_READING;
    const assessment = assessReading(reading, useCriteria());
    const { hasShockHazard, hints } = assessment;
    const valueProps = { reading, isStale, ageText };

    // The hazard warning does not scroll away, and stays when the reading becomes stale: the voltage is still there.
    return (
        <>
            {hasShockHazard && (
                <View style={styles.hazard}>
                    <ShockHazardWarning acV={reading.acV} />
                </View>
            )}
            <ScrollContent contentStyle={styles.content}>
                <View style={[styles.row, { gap }]}>
                    <PotentialCard quantity="onMv" {...valueProps} />
                    <PotentialCard quantity="offMv" {...valueProps} />
                </View>
                <StatusCard liveState={liveState} assessment={assessment} />
                {hints.map((hint) => (
                    <ProtectionHint key={hint} hint={hint} isStale={isStale} />
                ))}
                <LiveChartCard points={points} endMs={nowMs} />
                <View style={[styles.row, { gap }, isNarrow && styles.wrappingRow]}>
                    <SecondaryValues {...valueProps} />
                    <View style={[styles.row, isNarrow ? styles.fullWidthColumn : styles.column]}>
                        <AcVoltageCard {...valueProps} />
                    </View>
                </View>
            </ScrollContent>
        </>
    );
}

const styles = StyleSheet.create({
    hazard: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
    content: { flexGrow: 1 },
    row: { flexDirection: 'row' },
    wrappingRow: { flexWrap: 'wrap' },
    column: { flex: 1 },
    fullWidthColumn: { width: '100%' },
});
