import Check from 'lucide-react-native/icons/check';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import BrandMark from '../../components/BrandMark';
import DetailHeader from '../../components/DetailHeader';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import ThemedIcon from '../../components/ThemedIcon';
import ThemedText from '../../components/ThemedText';
import { SPACING } from '../../constants/layout';
import { getAppVersion } from '../../services/platform/buildConfig';
import TabScreen from '../connection/components/TabScreen';

function BulletList({ title, icon, items }) {
    return (
        <View style={styles.block}>
            <ThemedText role="heading" variant="rowTitle">
                {title}
            </ThemedText>
            {items.map((item) => (
                <View key={item} style={styles.item}>
                    <View style={styles.bullet}>
                        <ThemedIcon icon={icon} tone="accent" size={16} />
                    </View>
                    <ThemedText tone="textSecondary" style={styles.itemText}>
                        {item}
                    </ThemedText>
                </View>
            ))}
        </View>
    );
}

export default function AboutScreen() {
    const { t } = useTranslation();

    return (
        <TabScreen header={<DetailHeader title={t('settings.about.title')} />}>
            <ScrollContent>
                <View style={[styles.block, styles.identity]}>
                    <BrandMark />
                    <ThemedText variant="title">Katovolt</ThemedText>
                    <ThemedText tone="textSecondary" align="center">
                        {t('auth.tagline')}
                    </ThemedText>
                    <Badge label={t('settings.about.version', { version: getAppVersion() })} />
                </View>
                <SectionHeader title={t('settings.about.privacy')} />
                <ListGroup>
                    <ListRow icon={ShieldCheck} title={t('auth.privacy')} subtitle={t('settings.about.readings')} />
                    <ListRow
                        icon={Server}
                        title={t('settings.about.serverTitle')}
                        subtitle={t('settings.about.server')}
                    />
                </ListGroup>
                <SectionHeader title={t('settings.crashReports.title')} />
                <ListGroup>
                    <View style={styles.block}>
                        <ThemedText tone="textSecondary">{t('settings.crashReports.explanation')}</ThemedText>
                    </View>
                    <BulletList
                        title={t('settings.crashReports.included')}
                        icon={Check}
                        items={[
                            t('settings.crashReports.error'),
                            t('settings.crashReports.serial'),
                            t('settings.crashReports.phone'),
                            t('settings.crashReports.installation'),
                        ]}
                    />
                    <BulletList
                        title={t('settings.crashReports.excluded')}
                        icon={X}
                        items={[t('settings.crashReports.fieldData'), t('settings.crashReports.account')]}
                    />
                </ListGroup>
            </ScrollContent>
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    block: { gap: 8, paddingVertical: SPACING.cardPadding },
    identity: { alignItems: 'center' },
    item: { flexDirection: 'row', gap: 10 },
    bullet: { paddingTop: 3 },
    itemText: { flex: 1 },
});
