import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import { FONT_FAMILY } from '../../../constants/typography';

export default function ValueTransition({ oldText, newText }) {
    const { t } = useTranslation();

    return (
        <View
            accessible
            role="group"
            aria-label={t('configuration.transition', { oldText, newText })}
            style={styles.row}
        >
            <ThemedText variant="rowTitle" tone="textSecondary" style={styles.oldValue}>
                {oldText}
            </ThemedText>
            <ThemedIcon icon={ArrowRight} tone="textPrimary" size={14} />
            <ThemedText variant="rowTitle" tone="accent">
                {newText}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
    oldValue: { fontFamily: FONT_FAMILY.regular },
});
