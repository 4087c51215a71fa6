import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import NoContentState from './components/NoContentState';
import SiteRow from './components/SiteRow';
import { searchDevices } from './sites';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import TextField from '../../components/TextField';
import { useNowMs } from '../../hooks/useNowMs';
import TabScreen from '../connection/components/TabScreen';
import { useDeviceHistoryStore } from '../connection/deviceHistoryStore';

export default function SitesScreen() {
    const { t } = useTranslation();
    const nowMs = useNowMs();
    const listRef = useRef(null);
    const devices = useDeviceHistoryStore((state) => state.devices);
    const [query, setQuery] = useState('');
    const matches = useMemo(() => searchDevices(devices, query), [devices, query]);
    const header = (
        <DetailHeader
            title={t('visits.sites.title')}
            subtitle={devices.length > 0 && t('visits.siteCount', { count: matches.length })}
        />
    );

    function changeQuery(text) {
        setQuery(text);
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }

    if (devices.length === 0) {
        return (
            <TabScreen header={header}>
                <NoContentState title={t('visits.sites.emptyTitle')} message={t('visits.sites.emptyMessage')} />
            </TabScreen>
        );
    }
    return (
        <TabScreen
            header={header}
            toolbar={
                <TextField
                    icon={Search}
                    label={t('visits.sites.search')}
                    value={query}
                    onChangeText={changeQuery}
                    autoCapitalize="none"
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    enterKeyHint="search"
                />
            }
        >
            <CardList
                ref={listRef}
                data={matches}
                keyExtractor={({ serial }) => serial}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                renderCard={(device) => (
                    <ListGroup>
                        <SiteRow device={device} nowMs={nowMs} />
                    </ListGroup>
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon={SearchX}
                        title={t('visits.sites.noMatchTitle')}
                        message={t('visits.sites.noMatchMessage')}
                    >
                        <Button label={t('visits.sites.clearSearch')} onPress={() => changeQuery('')} />
                    </EmptyState>
                }
            />
        </TabScreen>
    );
}
