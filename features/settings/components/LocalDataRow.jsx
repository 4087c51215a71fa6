import { useRouter } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ClearDataButton from './ClearDataButton';
import ListRow from '../../../components/ListRow';
import { useFormatters } from '../../preferences/useFormatters';
import { useClearDisabledReason } from '../useClearDisabledReason';
import { useLocalDataUsage } from '../useLocalDataUsage';

/** The row opens the details. Clear is its sibling, because a screen reader cannot reach a button within a button. */
export default function LocalDataRow() {
    const { t } = useTranslation();
    const router = useRouter();
    const { formatByteCount } = useFormatters();
    const usage = useLocalDataUsage();
    const disabledReason = useClearDisabledReason();
    const size = formatByteCount(usage.byteCount);

    return (
        <View style={styles.row}>
            <View style={styles.link}>
                <ListRow
                    icon={Database}
                    title={t('settings.localData.title')}
                    subtitle={disabledReason ?? t('settings.localData.summary', { count: usage.archiveCount, size })}
                    trailing={null}
                    onPress={() => router.navigate('/settings/local-data')}
                />
            </View>
            <ClearDataButton usage={usage} size="small" variant="outline" label={t('settings.clear.shortAction')} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    link: { flex: 1 },
});
