import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import ListRow from './ListRow';
import { CENTERED_COLUMN, MOTION_DURATION_MS, RADIUS, SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHaptic } from '../hooks/useHaptic';
import { useToastStore } from '../hooks/useStores';
import { useTabBarInsets } from '../hooks/useTabBarInsets';
import { createStylesHook } from '../hooks/useTheme';

const TOAST_TYPES = {
    info: { icon: Info, tone: 'accent', durationMs: 4000 },
    success: { icon: CircleCheck, tone: 'success', durationMs: 4000, haptic: 'success' },
    error: { icon: CircleAlert, tone: 'danger', durationMs: 10_000, haptic: 'failure' },
};

/** Shows the toast store's message above the tab bar until it times out or is tapped. */
export default function ToastHost() {
    const styles = useStyles();
    const { contentBottom } = useTabBarInsets();
    const { toast, dismissToast } = useToastStore();
    const { icon, tone, durationMs, haptic } = TOAST_TYPES[toast?.type] ?? {};
    useAnnouncement(toast && [toast.title, toast.message].join('. '));
    useHaptic(haptic);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const timerId = setTimeout(dismissToast, durationMs);
        return () => clearTimeout(timerId);
    }, [toast, durationMs, dismissToast]);

    if (!toast) {
        return null;
    }
    return (
        <View style={[styles.host, { bottom: contentBottom }]}>
            <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.toast}>
                <ListRow
                    icon={icon}
                    iconTone={tone}
                    title={toast.title}
                    subtitle={toast.message}
                    trailing={null}
                    onPress={dismissToast}
                />
            </Animated.View>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    host: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, pointerEvents: 'box-none' },
    toast: {
        ...CENTERED_COLUMN,
        paddingHorizontal: SPACING.gap,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceRaised,
        boxShadow: `0 8px 24px ${colors.shadow}`,
    },
}));
