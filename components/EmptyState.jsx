import { View } from 'react-native';

import ButtonRow from './ButtonRow';
import Card from './Card';
import IconCircle from './IconCircle';
import ThemedText from './ThemedText';
import { RADIUS, SPACING } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createStylesHook } from '../hooks/useTheme';
import { applyOpacity } from '../utils/color';

/** The loading (`isBusy`), empty, error or offline state of a screen. `children` are the buttons for the next action. */
export default function EmptyState({ icon, tone, isBusy, title, message, details, children }) {
    const styles = useStyles();
    const isCompact = useIsCompactLayout();

    return (
        <Card style={styles.card}>
            <View style={!isCompact && styles.ring}>
                <View style={[styles.ring, styles.innerRing]}>
                    <IconCircle icon={icon} tone={tone} isBusy={isBusy} size={isCompact ? 52 : 72} />
                </View>
            </View>
            <View style={styles.text}>
                <ThemedText role="heading" variant="sheetTitle" align="center">
                    {title}
                </ThemedText>
                {Boolean(message) && (
                    <ThemedText tone="textSecondary" align="center">
                        {message}
                    </ThemedText>
                )}
            </View>
            {details}
            {children && <ButtonRow>{children}</ButtonRow>}
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: { alignItems: 'center', gap: SPACING.cardPadding, padding: SPACING.gutter },
    ring: { padding: 13, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.border },
    innerRing: { borderColor: applyOpacity(colors.accent, 0.25) },
    text: { alignSelf: 'stretch', gap: 8 },
}));
