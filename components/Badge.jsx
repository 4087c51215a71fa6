import { StyleSheet, View } from 'react-native';

import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import { RADIUS } from '../constants/layout';
import { FONT_FAMILY } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';
import { getTintStyle } from '../utils/color';

export default function Badge({ icon, label, tone = 'accent' }) {
    const { colors } = useTheme();

    return (
        <View style={[styles.badge, getTintStyle(colors[tone])]}>
            {icon && <ThemedIcon icon={icon} tone={tone} size={13} />}
            <ThemedText variant="small" tone={tone} style={styles.label}>
                {label}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 9,
        paddingVertical: 3,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
    },
    label: { flexShrink: 1, fontFamily: FONT_FAMILY.semibold },
});
