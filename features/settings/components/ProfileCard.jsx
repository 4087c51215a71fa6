import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../constants/layout';
import { GRADIENTS } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useAuthStore } from '../../auth/authStore';
import { useFormatters } from '../../preferences/useFormatters';
import { getInitials } from '../getInitials';

export default function ProfileCard() {
    const { t } = useTranslation();
    const { formatDayMonth } = useFormatters();
    const isCompact = useIsCompactLayout();
    const { user, expiresAt } = useAuthStore();
    // The screen renders once more after sign-out.
    if (!user) {
        return null;
    }

    return (
        <Card accessible style={styles.card}>
            <LinearGradient {...GRADIENTS.selectedTab} style={[styles.avatar, isCompact && styles.compactAvatar]}>
                <ThemedText
                    aria-hidden
                    variant={isCompact ? 'label' : 'rowTitle'}
                    tone="onBrand"
                    allowFontScaling={false}
                >
                    {getInitials(user.displayName)}
                </ThemedText>
            </LinearGradient>
            <View style={styles.text}>
                <View style={styles.nameRow}>
                    <ThemedText variant="rowTitle" style={styles.name}>
                        {user.displayName}
                    </ThemedText>
                    <Badge label={t(`settings.roles.${user.role}`)} />
                </View>
                <ThemedText variant="caption" tone="textSecondary">
                    {t('settings.offlineUntil', { date: formatDayMonth(expiresAt) })}
                </ThemedText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    avatar: { width: 44, height: 44, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
    compactAvatar: { width: 36, height: 36 },
    text: { flex: 1, gap: 3 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
    name: { maxWidth: '100%' },
});
