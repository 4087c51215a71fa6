import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeLogStore } from './changeLogStore';
import ChangeBatchCard from './components/ChangeBatchCard';
import CardList from '../../components/CardList';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import SegmentedControl from '../../components/SegmentedControl';
import TabScreen from '../connection/components/TabScreen';

function groupByBatch(changes) {
    const batches = new Map();
    for (const change of changes) {
        batches.set(change.batchId, [...(batches.get(change.batchId) ?? []), change]);
    }
    return [...batches.values()];
}

/** With the route parameter `serial`, the screen opens on that device's changes. */
export default function ChangeLogScreen() {
    const { t } = useTranslation();
    const { serial } = useLocalSearchParams();
    const changes = useChangeLogStore((state) => state.changes);
    const [scope, setScope] = useState('device');
    const filterSerial = scope === 'device' ? serial : undefined;
    const visibleChanges = useMemo(
        () => (filterSerial ? changes.filter((change) => change.deviceSerial === filterSerial) : changes),
        [changes, filterSerial],
    );
    const batches = useMemo(() => groupByBatch(visibleChanges), [visibleChanges]);

    return (
        <TabScreen
            header={
                <DetailHeader
                    title={t('configuration.changeLog.title')}
                    subtitle={
                        visibleChanges.length > 0 &&
                        t('configuration.changeLog.count', { count: visibleChanges.length })
                    }
                />
            }
            toolbar={
                Boolean(serial) && (
                    <SegmentedControl
                        label={t('configuration.changeLog.scope')}
                        options={[
                            { value: 'device', label: serial },
                            { value: 'all', label: t('configuration.changeLog.allDevices') },
                        ]}
                        value={scope}
                        onChange={setScope}
                    />
                )
            }
        >
            <CardList
                key={filterSerial}
                data={batches}
                keyExtractor={([change]) => change.batchId}
                renderCard={(batch) => <ChangeBatchCard changes={batch} />}
                ListEmptyComponent={
                    <EmptyState
                        icon={History}
                        title={t('configuration.changeLog.emptyTitle')}
                        message={t('configuration.changeLog.emptyMessage')}
                    />
                }
            />
        </TabScreen>
    );
}
