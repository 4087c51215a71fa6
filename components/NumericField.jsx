import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput } from 'react-native';

import ThemedText from './ThemedText';
import { RADIUS, SIZE } from '../constants/layout';
import { FONT_FAMILY } from '../constants/typography';
import { createStylesHook } from '../hooks/useTheme';
import { useThemedInputProps } from '../hooks/useThemedInputProps';

/** A right-aligned number input with its unit. */
export default function NumericField({ unit, width, isChanged, isInvalid, ...inputProps }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const themedProps = useThemedInputProps();
    const inputRef = useRef(null);
    const [isFocused, setIsFocused] = useState(false);

    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current.focus()}
            style={[
                styles.frame,
                { width },
                (isFocused || isChanged) && styles.activeFrame,
                isInvalid && styles.invalidFrame,
            ]}
        >
            <TextInput
                ref={inputRef}
                selectTextOnFocus
                returnKeyType="done"
                // An iOS number pad has no return key. The default label of the button above it is always English.
                inputAccessoryViewButtonLabel={t('common.done')}
                autoComplete="off"
                {...themedProps}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
                {...inputProps}
            />
            <ThemedText aria-hidden variant="caption" tone="textSecondary">
                {unit}
            </ThemedText>
        </Pressable>
    );
}

const useStyles = createStylesHook((colors) => ({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingRight: 12,
        borderRadius: RADIUS.field,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceRaised,
    },
    activeFrame: { borderColor: colors.accent },
    invalidFrame: { borderColor: colors.danger },
    input: {
        flex: 1,
        minWidth: SIZE.touchTarget,
        minHeight: SIZE.touchTarget,
        padding: 0,
        textAlign: 'right',
        fontFamily: FONT_FAMILY.semibold,
        fontSize: 16,
        fontVariant: ['tabular-nums'],
        color: colors.textPrimary,
    },
}));
