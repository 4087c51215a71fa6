import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/useTheme';
import { useFormatters } from '../../preferences/useFormatters';

/** Has a solid fill, unlike any other status, because it concerns the user's safety. */
export default function ShockHazardWarning({ acV }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatDecimal } = useFormatters();

    return (
        <View accessible style={styles.warning}>
            <ThemedIcon icon={Zap} tone="background" size={26} />
            <View style={styles.text}>
                <ThemedText variant="rowTitle" tone="background">
                    {t('protection.shockHazard.title')}
                </ThemedText>
                <ThemedText variant="number" tone="background">
                    {t('protection.shockHazard.message', { voltage: formatDecimal(acV, 2) })}
                </ThemedText>
            </View>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    warning: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingVertical: 10,
        paddingHorizontal: 14,
        borderRadius: RADIUS.card,
        backgroundColor: colors.danger,
    },
    text: { flex: 1 },
}));
