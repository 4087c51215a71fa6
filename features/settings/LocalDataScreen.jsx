import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import ClearDataButton from './components/ClearDataButton';
import { useClearDisabledReason } from './useClearDisabledReason';
import { useLocalDataUsage } from './useLocalDataUsage';
import Card from '../../components/Card';
import DetailHeader from '../../components/DetailHeader';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TabScreen from '../connection/components/TabScreen';
import { useFormatters } from '../preferences/useFormatters';

export default function LocalDataScreen() {
    const { t } = useTranslation();
    const { formatByteCount, formatCount } = useFormatters();
    const usage = useLocalDataUsage();
    const disabledReason = useClearDisabledReason();

    function describeCategory({ name, byteCount }) {
        const size = formatByteCount(byteCount);
        const count = usage.recordCount;
        return name === 'archives' ? t('settings.localData.records', { count, total: formatCount(count), size }) : size;
    }

    return (
        <TabScreen header={<DetailHeader title={t('settings.localData.title')} />}>
            <ScrollContent>
                <Card accessible>
                    <ThemedText variant="caption" tone="textSecondary">
                        {t('settings.localData.total')}
                    </ThemedText>
                    <ThemedText variant="reading">{formatByteCount(usage.byteCount)}</ThemedText>
                    <ThemedText variant="caption" tone="textSecondary">
                        {usage.byteCount === 0 ? t('settings.localData.empty') : t('settings.localData.explanation')}
                    </ThemedText>
                </Card>
                <ListGroup>
                    {usage.categories.map((category) => (
                        <ListRow
                            key={category.name}
                            accessible
                            testID={`local-data-${category.name}`}
                            icon={category.icon}
                            title={t(`settings.localData.categories.${category.name}`)}
                            subtitle={describeCategory(category)}
                            trailing={<ThemedText variant="heading">{formatCount(category.itemCount)}</ThemedText>}
                        />
                    ))}
                </ListGroup>
                {disabledReason && (
                    <Notice
                        icon={Hourglass}
                        tone="warning"
                        title={t('settings.clear.unavailable')}
                        message={disabledReason}
                    />
                )}
                <ClearDataButton usage={usage} variant="danger" icon={Trash} label={t('settings.clear.action')} />
            </ScrollContent>
        </TabScreen>
    );
}
