import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DownloadHeading from './DownloadHeading';
import Button from '../../../components/Button';
import ProgressBar from '../../../components/ProgressBar';
import ThemedText from '../../../components/ThemedText';
import { FONT_FAMILY } from '../../../constants/typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../preferences/useFormatters';
import { useDownloadStore } from '../downloadStore';
import { describeDownloadScope, getCountValues } from '../sessionText';

export default function DownloadProgress({ progress, nowMs }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const cancelDownload = useDownloadStore((state) => state.cancelDownload);
    const { phase, readCount, totalCount, remainingS, sinceTs } = progress;
    const heading =
        phase === 'reconnecting'
            ? {
                  icon: CirclePause,
                  tone: 'warning',
                  title: t('archives.download.paused'),
                  message: t('archives.download.resumesAfterReconnect'),
              }
            : {
                  icon: Download,
                  tone: 'seriesOff',
                  title: t('archives.download.downloading'),
                  message:
                      totalCount === null
                          ? t('connection.waitingMessage')
                          : describeDownloadScope(sinceTs, { nowMs, t, formatters }),
              };
    useAnnouncement(heading.title);

    return (
        <>
            <DownloadHeading
                {...heading}
                action={
                    <Button
                        variant="outline"
                        size="small"
                        label={t('common.cancel')}
                        aria-label={t('archives.download.cancelLabel')}
                        onPress={cancelDownload}
                    />
                }
            />
            <ProgressBar
                fraction={totalCount ? readCount / totalCount : 0}
                label={t('archives.download.progressLabel')}
            />
            <View style={styles.figures}>
                {totalCount === null ? (
                    <ThemedText variant="number" tone="textSecondary">
                        {t('archives.download.counting')}
                    </ThemedText>
                ) : (
                    <ThemedText variant="number" tone="textSecondary">
                        <ThemedText variant="number" style={styles.readCount}>
                            {formatters.formatCount(readCount)}
                        </ThemedText>
                        {` / ${t('archives.recordCount', getCountValues(totalCount, formatters))}`}
                    </ThemedText>
                )}
                {remainingS !== null && (
                    <ThemedText variant="caption" tone="textSecondary">
                        {t('common.timeLeft', { duration: formatters.formatDuration(remainingS) })}
                    </ThemedText>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    readCount: { fontFamily: FONT_FAMILY.semibold },
});
