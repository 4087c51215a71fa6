import { useState } from 'react';
import { TextInput, View } from 'react-native';

import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { FONT_FAMILY } from '../constants/typography';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { useThemedInputProps } from '../hooks/useThemedInputProps';

/** A text input whose `label` is its placeholder while it is empty, and stays above the text afterwards. */
export default function TextField({ label, icon, trailing, errorText, hint, onBlur, ...inputProps }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const themedProps = useThemedInputProps();
    const [isFocused, setIsFocused] = useState(false);
    const hasText = inputProps.value !== '';
    const helperText = errorText || hint;

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <View style={styles.field}>
            <View
                style={[
                    styles.frame,
                    inputProps.multiline && styles.multilineFrame,
                    isFocused && styles.focusedFrame,
                    Boolean(errorText) && styles.invalidFrame,
                ]}
            >
                {icon && <ThemedIcon icon={icon} />}
                <View style={styles.inputColumn}>
                    {hasText && (
                        <ThemedText aria-hidden variant="small" tone="textSecondary" style={styles.floatingLabel}>
                            {label}
                        </ThemedText>
                    )}
                    <TextInput
                        aria-label={label}
                        accessibilityHint={helperText}
                        placeholder={label}
                        placeholderTextColor={colors.textSecondary}
                        {...themedProps}
                        onFocus={() => setIsFocused(true)}
                        onBlur={handleBlur}
                        style={[styles.input, hasText && styles.filledInput, inputProps.multiline && styles.textArea]}
                        {...inputProps}
                    />
                </View>
                {trailing}
            </View>
            {Boolean(helperText) && (
                <ThemedText variant="caption" tone={errorText ? 'danger' : 'textSecondary'} style={styles.helperText}>
                    {helperText}
                </ThemedText>
            )}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    field: { gap: 6 },
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: SPACING.gutter,
        paddingRight: 8,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    multilineFrame: { borderRadius: RADIUS.field, paddingLeft: SPACING.cardPadding },
    focusedFrame: { borderColor: colors.accent },
    invalidFrame: { borderColor: colors.danger },
    inputColumn: { flex: 1 },
    floatingLabel: { position: 'absolute', top: 8, pointerEvents: 'none' },
    input: {
        minHeight: SIZE.button,
        padding: 0,
        fontFamily: FONT_FAMILY.regular,
        fontSize: 16,
        color: colors.textPrimary,
    },
    filledInput: { paddingTop: 18 },
    textArea: { minHeight: 112, marginTop: 24, marginBottom: 8, paddingTop: 0, textAlignVertical: 'top' },
    helperText: { paddingHorizontal: SPACING.gutter },
}));
