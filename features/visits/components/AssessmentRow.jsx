import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import VisitBadge from './VisitBadge';
import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import TouchTarget from '../../../components/TouchTarget';
import { SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../preferences/useFormatters';
import { describeFinding } from '../describeFinding';
import { listFindings } from '../visitFindings';

const BADGE_FINDING_TYPES = ['underProtected', 'overProtected', 'notAssessed'];

function FindingLine({ finding }) {
    const { t } = useTranslation();
    const { tone, title } = describeFinding(finding, { t, formatters: useFormatters() });

    return (
        <View style={styles.finding}>
            <ThemedIcon icon={finding.type === 'shockHazard' ? Zap : TriangleAlert} tone={tone} size={13} />
            <ThemedText variant="caption" tone={tone} style={styles.findingText}>
                {title}
            </ThemedText>
        </View>
    );
}

/** A row of a `ListGroup` with the optional `visit`'s assessment and its most severe other finding. */
export default function AssessmentRow({ title, subtitle, visit, onPress }) {
    const isCompact = useIsCompactLayout();
    const finding = visit && listFindings(visit).find(({ type }) => !BADGE_FINDING_TYPES.includes(type));
    const Container = onPress ? TouchTarget : View;

    return (
        <Container accessible onPress={onPress} style={[styles.row, isCompact && styles.compactRow]}>
            <View style={[styles.text, !isCompact && styles.wideText]}>
                <ThemedText variant="rowTitle">{title}</ThemedText>
                <ThemedText variant="caption" tone="textSecondary">
                    {subtitle}
                </ThemedText>
                {finding && <FindingLine finding={finding} />}
            </View>
            <VisitBadge visit={visit} />
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.gap },
    compactRow: { flexDirection: 'column', alignItems: 'flex-start' },
    text: { maxWidth: '100%', gap: 1 },
    wideText: { flex: 1 },
    finding: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    findingText: { flexShrink: 1 },
});
