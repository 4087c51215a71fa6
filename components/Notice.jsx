import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import Card from './Card';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import { SPACING } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import { getTintStyle } from '../utils/color';

/** A tinted status message. It is a button when it has `onPress`; `children` are actions under the text. */
export default function Notice({ icon, tone, title, message, children, ...cardProps }) {
    const { colors } = useTheme();

    return (
        <Card style={[styles.notice, getTintStyle(colors[tone])]} {...cardProps}>
            <View style={styles.row}>
                <ThemedIcon icon={icon} tone={tone} size={18} />
                <View style={styles.text}>
                    <ThemedText variant="label" tone={tone} style={styles.line}>
                        {title}
                    </ThemedText>
                    {Boolean(message) && (
                        <ThemedText variant="caption" style={styles.line}>
                            {message}
                        </ThemedText>
                    )}
                </View>
                {cardProps.onPress && <ThemedIcon icon={ChevronRight} tone={tone} size={18} />}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    notice: { paddingVertical: SPACING.gap, paddingHorizontal: 14, gap: 10 },
    row: { flexDirection: 'row', gap: 8 },
    text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
    line: { maxWidth: '100%' },
});
