import { isSameDay } from 'date-fns/isSameDay';
import { useFocusEffect, useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchivesStore } from './archivesStore';
import DeleteSessionSheet from './components/DeleteSessionSheet';
import DownloadCard from './components/DownloadCard';
import SessionListItem from './components/SessionListItem';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import { useNowMs } from '../../hooks/useNowMs';
import { playHaptic } from '../../services/platform/haptics';
import TabScreen from '../connection/components/TabScreen';

function ArchivesHeader({ sessionCount, isDeleteMode, onDeleteModeChange }) {
    const { t } = useTranslation();

    return (
        <ScreenHeader
            overline={isDeleteMode ? t('archives.delete.choose') : t('archives.sessionCount', { count: sessionCount })}
            overlineTone={isDeleteMode ? 'danger' : undefined}
            title={t('common.tabs.archives')}
            action={
                sessionCount > 0 && (
                    <IconButton
                        icon={isDeleteMode ? Check : Trash}
                        label={isDeleteMode ? t('archives.delete.finish') : t('archives.delete.choose')}
                        onPress={() => onDeleteModeChange(!isDeleteMode)}
                    />
                )
            }
        />
    );
}

export default function ArchivesScreen() {
    const { t } = useTranslation();
    const router = useRouter();
    const nowMs = useNowMs();
    const sessions = useArchivesStore((state) => state.sessions);
    // The session stays set while its sheet closes.
    const [deletion, setDeletion] = useState(null);
    const [isDeleteMode, setIsDeleteMode] = useState(false);
    if (isDeleteMode && sessions.length === 0) {
        setIsDeleteMode(false);
    }
    useFocusEffect(useCallback(() => () => setIsDeleteMode(false), []));

    const openSession = useCallback((sessionId) => router.navigate(`/archives/${sessionId}`), [router]);
    const requestDeletion = useCallback((session) => {
        playHaptic('selection');
        setDeletion({ session, isOpen: true });
    }, []);

    function renderSession(session, index) {
        return (
            <SessionListItem
                session={session}
                isFirstOfDay={index === 0 || !isSameDay(session.downloadedAt, sessions[index - 1].downloadedAt)}
                nowMs={nowMs}
                isDeleteMode={isDeleteMode}
                onOpen={openSession}
                onDelete={requestDeletion}
            />
        );
    }

    return (
        <TabScreen
            header={
                <ArchivesHeader
                    sessionCount={sessions.length}
                    isDeleteMode={isDeleteMode}
                    onDeleteModeChange={setIsDeleteMode}
                />
            }
        >
            <CardList
                data={sessions}
                keyExtractor={(session) => session.id}
                renderCard={renderSession}
                header={<DownloadCard nowMs={nowMs} onOpenSession={openSession} />}
                ListEmptyComponent={
                    <EmptyState
                        icon={Archive}
                        title={t('archives.empty.title')}
                        message={t('archives.empty.message')}
                    />
                }
            />
            {deletion && (
                <DeleteSessionSheet {...deletion} onClose={() => setDeletion({ ...deletion, isOpen: false })} />
            )}
        </TabScreen>
    );
}
