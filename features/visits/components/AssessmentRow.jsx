import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import VisitBadge from './VisitBadge';
import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import TouchTarget from '../../../components/TouchTarget';
import { SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { hasShockHazard } from '../visitFindings';

/** A row of a `ListGroup` with the assessment and the shock hazard of the optional `visit`. */
export default function AssessmentRow({ title, subtitle, visit, onPress }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactLayout();
    const Container = onPress ? TouchTarget : View;

    return (
        <Container accessible onPress={onPress} style={[styles.row, isCompact && styles.compactRow]}>
            <View style={[styles.text, !isCompact && styles.wideText]}>
                <ThemedText variant="rowTitle">{title}</ThemedText>
                <ThemedText variant="caption" tone="textSecondary">
                    {subtitle}
                </ThemedText>
                {visit && hasShockHazard(visit) && (
                    <View style={styles.hazard}>
                        <ThemedIcon icon={Zap} tone="danger" size={13} />
                        <ThemedText variant="caption" tone="danger" style={styles.hazardText}>
                            {t('protection.shockHazard.title')}
                        </ThemedText>
                    </View>
                )}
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
    hazard: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    hazardText: { flexShrink: 1 },
});
