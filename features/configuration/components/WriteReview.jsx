import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ValueTransition from './ValueTransition';
import Notice from '../../../components/Notice';
import ThemedText from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHaptic } from '../../../hooks/useHaptic';
import { createStylesHook } from '../../../hooks/useTheme';
import { useFormatters } from '../../preferences/useFormatters';
import { describeValues } from '../describeChange';

const CYCLE_WARNING_TONES = { alwaysOff: 'danger', mostlyOff: 'warning' };

export default function WriteReview({ review: { changes, cycleWarning } }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatters = useFormatters();
    useHaptic(cycleWarning && 'warning');
    useAnnouncement(cycleWarning && t(`configuration.cycleWarnings.${cycleWarning}.title`));

    return (
        <>
            {cycleWarning && (
                <Notice
                    accessible
                    role="alert"
                    icon={TriangleAlert}
                    tone={CYCLE_WARNING_TONES[cycleWarning]}
                    title={t(`configuration.cycleWarnings.${cycleWarning}.title`)}
                    message={t(`configuration.cycleWarnings.${cycleWarning}.message`)}
                />
            )}
            {changes.map((change) => {
                const { label, oldText, newText } = describeValues(change, { t, formatters });
                return (
                    <View key={change.field} style={styles.change}>
                        <ThemedText variant="caption" tone="textSecondary">
                            {label}
                        </ThemedText>
                        <ValueTransition oldText={oldText} newText={newText} />
                    </View>
                );
            })}
        </>
    );
}

const useStyles = createStylesHook((colors) => ({
    change: {
        gap: 4,
        paddingVertical: SPACING.gap,
        paddingHorizontal: 14,
        borderRadius: RADIUS.field,
        backgroundColor: colors.surfaceRaised,
    },
}));
