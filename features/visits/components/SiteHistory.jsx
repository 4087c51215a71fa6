import Archive from 'lucide-react-native/icons/archive';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import VisitCard from './VisitCard';
import CardList from '../../../components/CardList';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import { SPACING } from '../../../constants/layout';
import { useNowMs } from '../../../hooks/useNowMs';
import { useArchivesStore } from '../../archives/archivesStore';
import SessionCard from '../../archives/components/SessionCard';
import { useChangeLogStore } from '../../configuration/changeLogStore';
import ChangeRow from '../../configuration/components/ChangeRow';
import { useFormatters } from '../../preferences/useFormatters';
import { useOpenSession } from '../useOpenSession';
import { useVisitsStore } from '../visitsStore';

/** Lists a device's visits, archives or changes between `header` and `footer`. */
export default function SiteHistory({ serial, header, footer }) {
    const { t } = useTranslation();
    const { formatRelativeDay, formatTime } = useFormatters();
    const nowMs = useNowMs();
    const openSession = useOpenSession();
    const [sectionName, setSectionName] = useState('visits');
    const sections = {
        visits: {
            icon: MapPin,
            allItems: useVisitsStore((state) => state.visits),
            renderCard: (visit) => (
                <VisitCard
                    visit={visit}
                    title={`${formatRelativeDay(visit.startedAt, nowMs)} ${formatTime(visit.startedAt)}`}
                    subtitle={visit.userName}
                />
            ),
        },
        archives: {
            icon: Archive,
            allItems: useArchivesStore((state) => state.sessions),
            renderCard: (session) => <SessionCard session={session} onPress={() => openSession(session.id)} />,
        },
        changes: {
            icon: History,
            allItems: useChangeLogStore((state) => state.changes),
            renderCard: (change) => (
                <ListGroup>
                    <ChangeRow change={change} />
                </ListGroup>
            ),
        },
    };
    const { icon, allItems, renderCard } = sections[sectionName];
    const items = useMemo(() => allItems.filter(({ deviceSerial }) => deviceSerial === serial), [allItems, serial]);

    return (
        <CardList
            data={items}
            keyExtractor={({ id }) => id}
            getItemType={() => sectionName}
            renderCard={renderCard}
            header={
                <>
                    {header}
                    <SegmentedControl
                        label={t('visits.site.history')}
                        options={Object.keys(sections).map((name) => ({
                            value: name,
                            label: t(`visits.site.${name}.label`),
                        }))}
                        value={sectionName}
                        onChange={setSectionName}
                    />
                </>
            }
            ListEmptyComponent={
                <ListGroup>
                    <ListRow
                        accessible
                        icon={icon}
                        title={t(`visits.site.${sectionName}.emptyTitle`)}
                        subtitle={t(`visits.site.${sectionName}.emptyMessage`)}
                    />
                </ListGroup>
            }
            ListFooterComponent={footer}
            ListFooterComponentStyle={styles.footer}
        />
    );
}

const styles = StyleSheet.create({
    footer: { paddingTop: SPACING.gap },
});
