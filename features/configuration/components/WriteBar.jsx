import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import Button from '../../../components/Button';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ThemedText from '../../../components/ThemedText';
import { SIZE, SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTabBarInsets } from '../../../hooks/useTabBarInsets';
import { createStylesHook } from '../../../hooks/useTheme';
import { useConnectionStore } from '../../connection/connectionStore';
import { useConfigDraftStore } from '../configDraftStore';
import { useConfigWriteStore } from '../configWriteStore';

export const WRITE_BAR_HEIGHT = SIZE.button + 2 * SPACING.gap;

/** Says why Write is unavailable, since an invalid field may be scrolled out of view. */
function getDisabledReason({ errors }, activeOperation, t) {
    if (activeOperation) {
        return t(`connection.operations.${activeOperation}`);
    }
    const [invalidField] = Object.keys(errors);
    return invalidField
        ? t('configuration.write.invalidField', { field: t(`configuration.fields.${invalidField}`) })
        : null;
}

/** Discard and Write, above the tab bar. A sticky bar moves up with the keyboard. */
export default function WriteBar({ draft, isSticky }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { contentBottom } = useTabBarInsets();
    const size = useIsCompactLayout() ? 'medium' : 'large';
    const { client, activeOperation } = useConnectionStore();
    const { stage, reviewDraft } = useConfigWriteStore();
    const discardDraft = useConfigDraftStore((state) => state.discardDraft);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const disabledReason = getDisabledReason(draft, activeOperation, t);
    const editCount = draft.editedFields.length;

    function requestDiscard() {
        Keyboard.dismiss();
        setIsConfirmingDiscard(true);
    }

    function confirmDiscard() {
        discardDraft();
        setIsConfirmingDiscard(false);
    }

    function requestWrite() {
        Keyboard.dismiss();
        reviewDraft();
    }

    return (
        <>
            <KeyboardStickyView
                enabled={isSticky}
                offset={{ opened: contentBottom - SPACING.gap }}
                style={[styles.bar, { paddingBottom: contentBottom }]}
            >
                {disabledReason && stage === 'idle' && !isKeyboardVisible && (
                    <ThemedText variant="caption" tone="textSecondary" align="center">
                        {disabledReason}
                    </ThemedText>
                )}
                <View style={styles.buttons}>
                    {editCount > 0 && (
                        <Button
                            label={t('configuration.discard.action')}
                            variant="secondary"
                            size={size}
                            disabled={stage === 'reading'}
                            onPress={requestDiscard}
                        />
                    )}
                    <Button
                        label={
                            editCount > 0
                                ? t('configuration.write.action', { count: editCount })
                                : t('configuration.write.idleAction')
                        }
                        size={size}
                        disabled={editCount === 0 || !client || disabledReason !== null}
                        isBusy={stage === 'reading'}
                        onPress={requestWrite}
                        style={styles.writeButton}
                    />
                </View>
            </KeyboardStickyView>
            <ConfirmationSheet
                isOpen={isConfirmingDiscard}
                onClose={() => setIsConfirmingDiscard(false)}
                title={t('configuration.discard.title')}
                message={t('configuration.discard.message')}
                confirmLabel={t('configuration.discard.confirm')}
                isDestructive
                onConfirm={confirmDiscard}
            />
        </>
    );
}

const useStyles = createStylesHook((colors) => ({
    bar: {
        gap: 8,
        paddingTop: SPACING.gap,
        paddingHorizontal: SPACING.gutter,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.background,
    },
    buttons: { flexDirection: 'row', gap: 10 },
    writeButton: { flex: 1 },
}));
