import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import IconCircle from './IconCircle';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';
import { SPACING } from '../constants/layout';

/** `leading` replaces the icon. A row with `onPress` is a button, and ends in a chevron unless it has `trailing`. */
export default function ListRow({
    icon,
    iconTone,
    leading,
    title,
    titleTone,
    subtitle,
    subtitleTone = 'textSecondary',
    trailing,
    ...containerProps
}) {
    const { onPress, disabled } = containerProps;
    const Container = onPress ? TouchTarget : View;

    return (
        <Container style={styles.row} {...containerProps}>
            {leading ?? (icon && <IconCircle icon={icon} tone={iconTone} />)}
            <View style={styles.text}>
                <ThemedText variant="rowTitle" tone={disabled ? 'textSecondary' : titleTone}>
                    {title}
                </ThemedText>
                {Boolean(subtitle) && (
                    <ThemedText variant="caption" tone={subtitleTone}>
                        {subtitle}
                    </ThemedText>
                )}
            </View>
            {trailing === undefined && onPress && !disabled ? <ThemedIcon icon={ChevronRight} size={18} /> : trailing}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
    text: { flex: 1, gap: 1 },
});
