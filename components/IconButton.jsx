import ThemedIcon from './ThemedIcon';
import TouchTarget from './TouchTarget';
import { RADIUS } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';

/** A round button whose `label` is only for screen readers. */
export default function IconButton({ icon, label, disabled, onPress }) {
    const styles = useStyles();

    return (
        <TouchTarget
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, !disabled && styles.enabled]}
        >
            <ThemedIcon icon={icon} tone={disabled ? 'textDisabled' : 'accent'} />
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    button: { alignItems: 'center', borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.border },
    enabled: { backgroundColor: colors.surfaceRaised },
}));
