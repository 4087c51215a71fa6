import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

/** Shows the installed version beside the file's. `children` go under them. */
export default function VersionCard({ fromVersion, toVersion, fileName, children }) {
    const { t } = useTranslation();
    const versionStyle = [styles.flexibleText, !useIsCompactLayout() && styles.largeVersion];

    return (
        <Card style={styles.card}>
            <View
                accessible
                role="group"
                aria-label={t('firmware.versionSummary', { fromVersion, toVersion, fileName })}
            >
                <View style={styles.row}>
                    <ThemedText variant="caption" tone="textSecondary">
                        {t('firmware.installed')}
                    </ThemedText>
                    <ThemedText
                        variant="caption"
                        tone="textSecondary"
                        align="right"
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        style={styles.flexibleText}
                    >
                        {fileName}
                    </ThemedText>
                </View>
                <View style={styles.row}>
                    <ThemedText variant="value" tone="textSecondary" style={versionStyle}>
                        {fromVersion}
                    </ThemedText>
                    <ThemedIcon icon={ArrowRight} tone="textPrimary" />
                    <ThemedText variant="value" align="right" style={versionStyle}>
                        {toVersion}
                    </ThemedText>
                </View>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.gap },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    flexibleText: { flex: 1 },
    largeVersion: { fontSize: 26, lineHeight: 34 },
});
