import { useRouter } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import ThemedText from './ThemedText';
import { SIZE } from '../constants/layout';

/** The header of a screen that was pushed on a tab's stack. `action` is an `IconButton`. */
export default function DetailHeader({ title, subtitle, action }) {
    const { t } = useTranslation();
    const router = useRouter();

    return (
        <View style={styles.header}>
            <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => router.back()} />
            <View style={styles.text}>
                <ThemedText role="heading" variant="heading" align="center" numberOfLines={2}>
                    {title}
                </ThemedText>
                {Boolean(subtitle) && (
                    <ThemedText variant="caption" tone="textSecondary" align="center">
                        {subtitle}
                    </ThemedText>
                )}
            </View>
            <View style={styles.action}>{action}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 55 },
    text: { flex: 1 },
    action: { width: SIZE.touchTarget },
});
