import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import JobStages from './JobStages';
import VersionCard from './VersionCard';
import Button from '../../../components/Button';
import ProgressBar from '../../../components/ProgressBar';
import ThemedText from '../../../components/ThemedText';
import { useFormatters } from '../../preferences/useFormatters';
import { isJobCancellable } from '../firmwareJob';
import { useFirmwareStore } from '../firmwareStore';

export default function JobProgress({ job }) {
    const { t } = useTranslation();
    const { formatByteCount, formatDuration, formatPercent } = useFormatters();
    const cancelUpdate = useFirmwareStore((state) => state.cancelUpdate);
    const fraction = job.bytesSent / job.bytesTotal;
    const byteCounts = { sent: formatByteCount(job.bytesSent), total: formatByteCount(job.bytesTotal) };

    return (
        <>
            <VersionCard fromVersion={job.fromVersion} toVersion={job.toVersion} fileName={job.fileName}>
                <ProgressBar fraction={fraction} label={t('firmware.progressLabel')} />
                <View style={styles.figures}>
                    <ThemedText variant="number" tone="textSecondary">
                        <ThemedText variant="label">{formatPercent(Math.floor(fraction * 100))}</ThemedText>
                        {` · ${t('firmware.bytesSent', byteCounts)}`}
                    </ThemedText>
                    {job.remainingS > 0 && (
                        <ThemedText variant="caption" tone="textSecondary">
                            {t('common.timeLeft', { duration: formatDuration(job.remainingS) })}
                        </ThemedText>
                    )}
                </View>
            </VersionCard>
            <JobStages job={job} />
            {isJobCancellable(job) ? (
                <Button variant="secondary" label={t('firmware.cancel')} onPress={cancelUpdate} />
            ) : (
                <ThemedText variant="caption" tone="textSecondary" align="center">
                    {t('firmware.notCancellable')}
                </ThemedText>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: 8,
    },
});
