import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import ChangeLogLink from './components/ChangeLogLink';
import ConfigEditor from './components/ConfigEditor';
import ConfigFieldGroups from './components/ConfigFieldGroups';
import WriteSheet from './components/WriteSheet';
import { evaluateDraft } from './configDraft';
import { useConfigDraftStore } from './configDraftStore';
import { useDeviceConfigStore } from './deviceConfigStore';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../auth/authStore';
import NotConnectedState from '../connection/components/NotConnectedState';
import { useConnectionStore } from '../connection/connectionStore';

function PanelBody() {
    const { t } = useTranslation();
    const canWrite = usePermission('writeConfig');
    const connectionState = useConnectionStore(({ state }) => state);
    const { config, error, refreshConfig } = useDeviceConfigStore();
    const entries = useConfigDraftStore((state) => state.entries);
    const draft = config && evaluateDraft(config, entries);
    // The form stays during a reconnect, so that a short link drop does not interrupt typing.
    const hasLink = connectionState === 'connected' || (connectionState === 'reconnecting' && config && !error);

    let content;
    if (!hasLink) {
        const hasEdits = draft?.editedFields.length > 0;
        content = (
            <NotConnectedState message={hasEdits ? t('configuration.draftKept') : t('configuration.notConnected')} />
        );
    } else if (error) {
        content = <ErrorState error={error} onRetry={refreshConfig} />;
    } else if (!config) {
        content = <EmptyState isBusy title={t('configuration.loading')} message={t('connection.waitingMessage')} />;
    } else if (!canWrite) {
        content = (
            <>
                <Notice
                    icon={Lock}
                    tone="accent"
                    title={t('configuration.readOnly')}
                    message={t('configuration.readOnlyReason')}
                />
                <ConfigFieldGroups config={config} isReadOnly />
            </>
        );
    } else {
        return <ConfigEditor config={config} draft={draft} />;
    }
    return (
        <ScrollContent>
            {content}
            <ListGroup>
                <ChangeLogLink />
            </ListGroup>
        </ScrollContent>
    );
}

export default function ConfigurationPanel() {
    return (
        <>
            <PanelBody />
            <WriteSheet />
        </>
    );
}
