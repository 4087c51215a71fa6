import { StyleSheet } from 'react-native';

import DownloadActions from './DownloadActions';
import DownloadProgress from './DownloadProgress';
import DownloadPrompt from './DownloadPrompt';
import DownloadResult from './DownloadResult';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/layout';
import { useDownloadStore } from '../downloadStore';

export default function DownloadCard({ nowMs, onOpenSession }) {
    const { progress, result } = useDownloadStore();

    return (
        <Card testID="download-card" style={styles.card}>
            {progress ? (
                <DownloadProgress progress={progress} nowMs={nowMs} />
            ) : (
                <>
                    {result ? <DownloadResult result={result} /> : <DownloadPrompt nowMs={nowMs} />}
                    <DownloadActions result={result} onOpenSession={onOpenSession} />
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.gap },
});
