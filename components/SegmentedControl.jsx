import { View } from 'react-native';

import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';
import { RADIUS } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import { playHaptic } from '../services/platform/haptics';

/** @param {{ label: string, options: { value: string, label: string, accessibilityLabel?: string }[] }} props */
export default function SegmentedControl({ label, options, value, onChange }) {
    const styles = useStyles();

    function selectOption(option) {
        playHaptic('selection');
        onChange(option.value);
    }

    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <TouchTarget
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={option.accessibilityLabel}
                        onPress={() => selectOption(option)}
                        style={styles.segment}
                    >
                        <View style={[styles.pill, isSelected && styles.selectedPill]}>
                            <ThemedText variant="label" tone={isSelected ? 'onBrand' : 'textSecondary'} align="center">
                                {option.label}
                            </ThemedText>
                        </View>
                    </TouchTarget>
                );
            })}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    track: {
        flexDirection: 'row',
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    segment: { flexGrow: 1, flexShrink: 1, padding: 4 },
    pill: {
        minWidth: 44,
        minHeight: 40,
        paddingHorizontal: 4,
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.brand },
}));
