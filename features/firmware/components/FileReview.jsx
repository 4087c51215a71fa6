import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StartUpdateButton from './StartUpdateButton';
import VersionCard from './VersionCard';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import ThemedText from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConnectionStore } from '../../connection/connectionStore';
import { useFormatters } from '../../preferences/useFormatters';
import { MIN_BATTERY_PCT } from '../firmwareJob';
import { useFirmwareStore } from '../firmwareStore';
import { getFirmwareRelation } from '../firmwareVersion';

/** Shows a validated file and what an update involves, before it starts. */
export default function FileReview({ file, deviceInfo }) {
    const { t } = useTranslation();
    const { formatByteCount } = useFormatters();
    const activeOperation = useConnectionStore((state) => state.activeOperation);
    const { isLoadingFile, pickFile } = useFirmwareStore();
    const relation = getFirmwareRelation(file, deviceInfo);
    const relationText = t(`firmware.relations.${relation}`);
    const badgeAppearance =
        relation === 'newer' ? { icon: Check, tone: 'success' } : { icon: TriangleAlert, tone: 'warning' };
    useAnnouncement(`${t('firmware.stages.validating.complete')}. ${relationText}: ${file.version}`);

    return (
        <>
            <VersionCard fromVersion={deviceInfo.firmwareVersion} toVersion={file.version} fileName={file.name}>
                <View style={styles.summary}>
                    <Badge {...badgeAppearance} label={relationText} />
                    <ThemedText variant="caption" tone="textSecondary">
                        {`${file.model} · ${formatByteCount(file.imageLength)}`}
                    </ThemedText>
                </View>
            </VersionCard>
            <ListGroup>
                <ListRow
                    accessible
                    icon={BatteryMedium}
                    title={t('firmware.batteryRequirement.title', { minBatteryPct: MIN_BATTERY_PCT })}
                    subtitle={t('firmware.batteryRequirement.message')}
                />
                <ListRow
                    accessible
                    icon={RotateCw}
                    title={t('firmware.rebootNote.title')}
                    subtitle={t('firmware.rebootNote.message')}
                />
            </ListGroup>
            <StartUpdateButton label={t('firmware.start')} />
            {activeOperation && (
                <ThemedText variant="caption" tone="textSecondary" align="center">
                    {t(`connection.operations.${activeOperation}`)}
                </ThemedText>
            )}
            <Button
                variant="secondary"
                label={isLoadingFile ? t('firmware.checkingFile') : t('firmware.chooseAnotherFile')}
                isBusy={isLoadingFile}
                onPress={pickFile}
            />
        </>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
