import { StyleSheet, View } from 'react-native';

import IconCircle from '../../../components/IconCircle';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

/** The first row of the download card. A compact layout has room for the icon or the `action`, but not for both. */
export default function DownloadHeading({ icon, tone, title, message, action }) {
    const isCompact = useIsCompactLayout();

    return (
        <View style={styles.row}>
            {!(isCompact && action) && <IconCircle icon={icon} tone={tone} />}
            <View style={styles.text}>
                <ThemedText role="heading" variant="rowTitle">
                    {title}
                </ThemedText>
                <ThemedText variant="caption" tone="textSecondary">
                    {message}
                </ThemedText>
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    text: { flex: 1, gap: 1 },
});
