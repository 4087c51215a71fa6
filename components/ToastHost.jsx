import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import Toast from './Toast';
import { SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHaptic } from '../hooks/useHaptic';
import { useIsAnySheetOpen } from '../hooks/useOpenSheets';
import { useLifecycleStore, useToastStore } from '../hooks/useStores';
import { useTabBarInsets } from '../hooks/useTabBarInsets';

const TOAST_TYPES = {
    info: { durationMs: 4000 },
    success: { durationMs: 4000, haptic: 'success' },
    error: { durationMs: 10_000, haptic: 'failure' },
    hazard: { durationMs: 10_000, haptic: 'failure' },
};

/**
 * Announces the toast, shows it above the tab bar or the keyboard, and dismisses it after its duration in the
 * foreground. An open `Sheet` covers this view, so it shows the toast instead.
 */
export default function ToastHost() {
    const { contentBottom } = useTabBarInsets();
    const isActive = useLifecycleStore((state) => state.isActive);
    const isAnySheetOpen = useIsAnySheetOpen();
    const { toast, dismissToast } = useToastStore();
    const { durationMs, haptic } = TOAST_TYPES[toast?.type] ?? {};
    useAnnouncement(toast && [toast.title, toast.message].join('. '));
    useHaptic(haptic);

    useEffect(() => {
        if (!toast || !isActive) {
            return undefined;
        }
        const timerId = setTimeout(dismissToast, durationMs);
        return () => clearTimeout(timerId);
    }, [toast, isActive, durationMs, dismissToast]);

    if (!toast || isAnySheetOpen) {
        return null;
    }
    return (
        <KeyboardStickyView
            offset={{ opened: contentBottom - SPACING.gap }}
            style={[styles.host, { bottom: contentBottom }]}
        >
            <Toast />
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    host: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, pointerEvents: 'box-none' },
});
