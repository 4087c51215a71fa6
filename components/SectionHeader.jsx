import { StyleSheet, View } from 'react-native';

import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';
import { SIZE } from '../constants/layout';

/** `title` is written in capitals in the locale files. */
export default function SectionHeader({ title, actionLabel, onActionPress }) {
    return (
        <View style={styles.header}>
            <ThemedText role="heading" variant="section" tone="textSecondary" style={styles.title}>
                {title}
            </ThemedText>
            {actionLabel && (
                <TouchTarget onPress={onActionPress}>
                    <ThemedText variant="label" tone="accent" align="right">
                        {actionLabel}
                    </ThemedText>
                </TouchTarget>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // The action's touch target extends into the gaps above and below.
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: SIZE.touchTarget,
        marginTop: -8,
        marginBottom: -12,
    },
    title: { flex: 1 },
});
