import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ListGroup from '../../../components/ListGroup';
import Notice from '../../../components/Notice';
import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import { useToastStore } from '../../../hooks/useStores';
import { useConnectionStore } from '../../connection/connectionStore';
import { useFormatters } from '../../preferences/useFormatters';
import { selectIsClearing, useLocalDataStore } from '../localDataStore';
import { useClearDisabledReason } from '../useClearDisabledReason';

/** Clear and its confirmation. It stays enabled at zero counts, because unreadable items and exports are not counted. */
export default function ClearDataButton({ usage, ...buttonProps }) {
    const { t } = useTranslation();
    const { formatCount } = useFormatters();
    const { showToast, showError } = useToastStore();
    const clearAllData = useLocalDataStore((state) => state.clearAllData);
    const isClearing = useConnectionStore(selectIsClearing);
    const isConnected = useConnectionStore((state) => state.client !== null);
    const disabledReason = useClearDisabledReason();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    async function clearData() {
        try {
            await clearAllData();
            const message = isConnected ? t('settings.clear.newVisit') : undefined;
            showToast({ type: 'success', title: t('settings.clear.done'), message });
        } catch (error) {
            showError(error);
        }
        setIsSheetOpen(false);
    }

    return (
        <>
            <Button
                {...buttonProps}
                disabled={disabledReason !== null}
                accessibilityHint={disabledReason ?? undefined}
                onPress={() => setIsSheetOpen(true)}
            />
            <ConfirmationSheet
                isOpen={isSheetOpen}
                onClose={() => !isClearing && setIsSheetOpen(false)}
                title={t('settings.clear.title')}
                message={t('settings.clear.message')}
                confirmLabel={t('settings.clear.confirm')}
                isDestructive
                isBusy={isClearing}
                onConfirm={clearData}
            >
                <ListGroup>
                    {usage.categories.map(({ name, icon, itemCount }) => (
                        <View key={name} accessible style={styles.category}>
                            <ThemedIcon icon={icon} tone="danger" size={18} />
                            <ThemedText style={styles.categoryTitle}>
                                {t(`settings.localData.categories.${name}`)}
                            </ThemedText>
                            <ThemedText variant="label">{formatCount(itemCount)}</ThemedText>
                        </View>
                    ))}
                </ListGroup>
                <Notice
                    icon={ShieldCheck}
                    tone="success"
                    title={t('settings.clear.keptTitle')}
                    message={t('settings.clear.keptMessage')}
                />
            </ConfirmationSheet>
        </>
    );
}

const styles = StyleSheet.create({
    category: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 7 },
    categoryTitle: { flex: 1 },
});
