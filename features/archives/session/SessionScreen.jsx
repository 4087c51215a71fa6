import { useLocalSearchParams, useRouter } from 'expo-router';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import { useTranslation } from 'react-i18next';

import { AllColumnsContext } from './columnContexts';
import DeleteSessionButton from './components/DeleteSessionButton';
import SessionHeader from './components/SessionHeader';
import SessionViews from './components/SessionViews';
import { useSessionRecords } from './useSessionRecords';
import Button from '../../../components/Button';
import DetailHeader from '../../../components/DetailHeader';
import EmptyState from '../../../components/EmptyState';
import ErrorState from '../../../components/ErrorState';
import ScrollContent from '../../../components/ScrollContent';
import TabScreen from '../../connection/components/TabScreen';
import { useArchivesStore } from '../archivesStore';

function DeletedSession() {
    const { t } = useTranslation();
    const router = useRouter();

    return (
        <TabScreen header={<DetailHeader title={t('archiveSession.title')} />}>
            <ScrollContent>
                <EmptyState
                    icon={ArchiveX}
                    title={t('errors.archive_not_found.title')}
                    message={t('errors.archive_not_found.message')}
                >
                    <Button label={t('archiveSession.backToList')} onPress={() => router.dismissTo('/archives')} />
                </EmptyState>
            </ScrollContent>
        </TabScreen>
    );
}

function StoredSession({ session }) {
    const { t } = useTranslation();
    const { columns, error, retryLoad } = useSessionRecords(session);

    if (columns) {
        return (
            <AllColumnsContext value={columns}>
                <SessionViews session={session} />
            </AllColumnsContext>
        );
    }
    return (
        <TabScreen header={<SessionHeader session={session} totalCount={session.recordCount} />}>
            <ScrollContent>
                {error ? (
                    <ErrorState error={error} onRetry={retryLoad}>
                        <DeleteSessionButton session={session} />
                    </ErrorState>
                ) : (
                    <EmptyState isBusy title={t('archiveSession.loading')} />
                )}
            </ScrollContent>
        </TabScreen>
    );
}

export default function SessionScreen() {
    const { sessionId } = useLocalSearchParams();
    const session = useArchivesStore((state) => state.sessions.find(({ id }) => id === sessionId));

    return session ? <StoredSession key={session.id} session={session} /> : <DeletedSession />;
}
