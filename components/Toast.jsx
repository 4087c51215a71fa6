import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Zap from 'lucide-react-native/icons/zap';
import Animated, { FadeInDown } from 'react-native-reanimated';

import ListRow from './ListRow';
import { CENTERED_COLUMN, MOTION_DURATION_MS, RADIUS, SPACING } from '../constants/layout';
import { useToastStore } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';

const ROW_PROPS_BY_TYPE = {
    info: { icon: Info, iconTone: 'accent' },
    success: { icon: CircleCheck, iconTone: 'success' },
    error: { icon: CircleAlert, iconTone: 'danger' },
    hazard: { icon: Zap, iconTone: 'background', titleTone: 'background', subtitleTone: 'background' },
};

/** The toast store's message, if it has one. A tap dismisses it. */
export default function Toast() {
    const styles = useStyles();
    const { toast, dismissToast } = useToastStore();

    if (!toast) {
        return null;
    }
    return (
        <Animated.View
            entering={FadeInDown.duration(MOTION_DURATION_MS)}
            style={[styles.toast, toast.type === 'hazard' && styles.hazardToast]}
        >
            <ListRow
                {...ROW_PROPS_BY_TYPE[toast.type]}
                title={toast.title}
                subtitle={toast.message}
                trailing={null}
                onPress={dismissToast}
            />
        </Animated.View>
    );
}

const useStyles = createStylesHook((colors) => ({
    toast: {
        ...CENTERED_COLUMN,
        paddingHorizontal: SPACING.gap,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceRaised,
        boxShadow: `0 8px 24px ${colors.shadow}`,
    },
    hazardToast: { borderColor: colors.danger, backgroundColor: colors.danger },
}));
