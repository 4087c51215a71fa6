import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { selectIsConnecting, useConnectionStore } from '../../connection/connectionStore';
import { useFindDevice } from '../../connection/useFindDevice';
import { useDownloadStore } from '../downloadStore';

export default function DownloadActions({ result, onOpenSession }) {
    const { t } = useTranslation();
    const connection = useConnectionStore();
    const findDevice = useFindDevice();
    const startDownload = useDownloadStore((state) => state.startDownload);
    const canOpenSession = result?.outcome === 'complete' && result.sessionId !== null;
    const variant = canOpenSession ? 'secondary' : 'primary';

    return (
        <ButtonRow>
            {connection.client || selectIsConnecting(connection) ? (
                <Button
                    variant={variant}
                    label={t('archives.download.start')}
                    disabled={!connection.client || connection.activeOperation !== null}
                    onPress={startDownload}
                />
            ) : (
                <Button variant={variant} label={t('connection.findDevice')} onPress={findDevice} />
            )}
            {canOpenSession && (
                <Button label={t('archives.download.open')} onPress={() => onOpenSession(result.sessionId)} />
            )}
        </ButtonRow>
    );
}
