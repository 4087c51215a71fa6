import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../components/ScreenHeader';
import SegmentedControl from '../../components/SegmentedControl';
import ClockPanel from '../clock/ClockPanel';
import ConfigurationPanel from '../configuration/ConfigurationPanel';
import TabScreen from '../connection/components/TabScreen';
import { useConnectionStore } from '../connection/connectionStore';
import FirmwarePanel from '../firmware/FirmwarePanel';
import { useFirmwareFeedback } from '../firmware/useFirmwareFeedback';

const SECTIONS = [
    { name: 'configuration', labelKey: 'device.sections.configuration', Panel: ConfigurationPanel },
    { name: 'clock', labelKey: 'device.sections.clock', Panel: ClockPanel },
    { name: 'firmware', labelKey: 'device.sections.firmware', Panel: FirmwarePanel },
];

/** The route's `section` parameter selects the panel. */
export default function DeviceScreen() {
    const { t } = useTranslation();
    const router = useRouter();
    const { section: sectionName } = useLocalSearchParams();
    const device = useConnectionStore((state) => state.device);
    const section = SECTIONS.find(({ name }) => name === sectionName) ?? SECTIONS[0];
    useFirmwareFeedback({ isPanelVisible: useIsFocused() && section.name === 'firmware' });

    const overline = device?.model
        ? t('device.overline', { model: device.model, version: device.firmwareVersion })
        : t('connection.noDevice');

    return (
        <TabScreen
            header={<ScreenHeader overline={overline} title={t('common.tabs.device')} />}
            toolbar={
                <SegmentedControl
                    label={t('device.sectionsLabel')}
                    options={SECTIONS.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }))}
                    value={section.name}
                    onChange={(name) => router.setParams({ section: name })}
                />
            }
        >
            <section.Panel />
        </TabScreen>
    );
}
