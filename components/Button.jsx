import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import Spinner from './Spinner';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';
import { RADIUS, SIZE } from '../constants/layout';
import { GRADIENTS } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { getTintStyle } from '../utils/color';

const LABEL_TONES = {
    primary: 'onBrand',
    secondary: 'textPrimary',
    outline: 'textPrimary',
    plain: 'textPrimary',
    danger: 'danger',
};

/**
 * @param {object} props
 * @param {keyof typeof LABEL_TONES} [props.variant]
 * @param {'large' | 'medium' | 'small'} [props.size] A small button is drawn 40 high inside its 48-high target.
 */
export default function Button({ label, icon, variant = 'primary', size = 'large', disabled, isBusy, ...targetProps }) {
    const styles = useStyles();
    const tone = disabled ? 'textSecondary' : LABEL_TONES[variant];
    const isSmall = size === 'small';

    // Without a label and an explicit `aria-busy={false}`, Android keeps "busy" as the button's description.
    return (
        <TouchTarget disabled={disabled || isBusy} aria-label={label} aria-busy={Boolean(isBusy)} {...targetProps}>
            <View style={[styles.surface, styles[size], styles[disabled ? 'secondary' : variant]]}>
                {variant === 'primary' && !disabled && (
                    <LinearGradient {...GRADIENTS.primaryButton} style={StyleSheet.absoluteFill} />
                )}
                <View style={styles.content}>
                    {isBusy && <Spinner tone={tone} />}
                    {icon && !isBusy && <ThemedIcon icon={icon} tone={tone} size={isSmall ? 15 : 20} />}
                    <ThemedText variant={isSmall ? 'label' : 'rowTitle'} tone={tone} style={styles.label}>
                        {label}
                    </ThemedText>
                </View>
            </View>
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    surface: { borderRadius: RADIUS.pill, overflow: 'hidden', justifyContent: 'center' },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7 },
    label: { flexShrink: 1, textAlign: 'center' },
    large: { minHeight: SIZE.button, paddingHorizontal: 20 },
    medium: { minHeight: SIZE.touchTarget, paddingHorizontal: 16 },
    small: { minHeight: 40, paddingHorizontal: 13 },
    primary: { backgroundColor: colors.brand },
    secondary: { backgroundColor: colors.surfaceRaised },
    outline: { borderWidth: 1, borderColor: colors.border },
    danger: { borderWidth: 1, ...getTintStyle(colors.danger) },
}));
