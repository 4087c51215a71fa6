import { StyleSheet, View } from 'react-native';

import ThemedText from './ThemedText';
import { SPACING } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

const MAX_FULL_SIZE_TITLE_LENGTH = 15;

/** The header of a tab's first screen. `action` is an `IconButton`. */
export default function ScreenHeader({ overline, overlineTone = 'textSecondary', title, action }) {
    const isReduced = useIsCompactLayout() || title.length > MAX_FULL_SIZE_TITLE_LENGTH;

    return (
        <View style={styles.header}>
            <View style={styles.text}>
                <ThemedText tone={overlineTone} numberOfLines={1} style={styles.overline}>
                    {overline}
                </ThemedText>
                <ThemedText role="heading" variant="title" numberOfLines={1} style={isReduced && styles.reducedTitle}>
                    {title}
                </ThemedText>
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    text: { flex: 1 },
    overline: { fontSize: 13, lineHeight: 17 },
    reducedTitle: { fontSize: 24 },
});
