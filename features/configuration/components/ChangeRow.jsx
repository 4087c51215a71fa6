import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import EqualNot from 'lucide-react-native/icons/equal-not';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ValueTransition from './ValueTransition';
import Badge from '../../../components/Badge';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';
import { useFormatters } from '../../preferences/useFormatters';
import { describeChange } from '../describeChange';

const STATUS_BADGES = {
    ok: { icon: CircleCheck, tone: 'success' },
    mismatch: { icon: EqualNot, tone: 'warning' },
    unverified: { icon: CircleQuestionMark, tone: 'warning' },
    rejected: { icon: CircleX, tone: 'danger' },
    failed: { icon: CircleX, tone: 'danger' },
    cancelled: { icon: Ban, tone: 'textSecondary' },
};

/** A logged change as a row of a `ListGroup`. `showAuthor` adds who made it and when. */
export default function ChangeRow({ change, showAuthor = true }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { label, oldText, newText, status, resultText, detailText } = describeChange(change, { t, formatters });
    const badge = STATUS_BADGES[status];

    return (
        <View style={styles.row}>
            <View style={styles.header}>
                <ThemedText variant="label" style={styles.label}>
                    {label}
                </ThemedText>
                <Badge {...badge} label={resultText} />
            </View>
            <ValueTransition oldText={oldText} newText={newText} />
            {detailText && (
                <ThemedText variant="caption" tone={badge.tone}>
                    {detailText}
                </ThemedText>
            )}
            {showAuthor && (
                <ThemedText variant="caption" tone="textSecondary">
                    {`${change.userName} · ${formatters.formatDateTime(change.at)}`}
                </ThemedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 4, paddingVertical: SPACING.gap },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    label: { flex: 1 },
});
