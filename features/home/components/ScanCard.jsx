import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ScanPulse from './ScanPulse';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useBluetoothStore } from '../../connection/bluetoothStore';
import { selectIsConnecting, useConnectionStore } from '../../connection/connectionStore';
import { useScanStore } from '../../connection/scanStore';

/** The scan's progress and its button, which takes its own line where the title would otherwise wrap. */
export default function ScanCard() {
    const { t } = useTranslation();
    const isCompact = useIsCompactLayout();
    const isBluetoothOn = useBluetoothStore(({ state }) => state === 'on');
    const isConnecting = useConnectionStore(selectIsConnecting);
    const { status, devices, startScan, stopScan } = useScanStore();
    const isScanning = status === 'scanning';
    const emptySubtitle = isScanning ? t('home.scanning') : t('home.scanPrompt');
    const button = isScanning ? (
        <Button size="medium" variant="secondary" label={t('home.stopScan')} onPress={stopScan} style={styles.button} />
    ) : (
        <Button
            size="medium"
            label={t('home.scan')}
            disabled={isConnecting}
            onPress={startScan}
            style={styles.button}
        />
    );

    return (
        <Card style={isCompact ? styles.compactCard : styles.card}>
            <ListRow
                leading={<ScanPulse isActive={isScanning} />}
                title={isBluetoothOn ? t('home.bluetoothOn') : t('home.bluetoothChecking')}
                subtitle={devices.length > 0 ? t('home.foundCount', { count: devices.length }) : emptySubtitle}
                trailing={!isCompact && button}
            />
            {isCompact && button}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
    compactCard: { paddingTop: 0 },
    button: { minWidth: 88 },
});
