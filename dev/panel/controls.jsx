import { useState } from 'react';
import { View } from 'react-native';

import TextField from '../../components/TextField';
import ThemedText from '../../components/ThemedText';
import TouchTarget from '../../components/TouchTarget';
import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

/** A titled row of controls that wraps. */
export function ControlGroup({ title, role = 'group', children }) {
    const styles = useStyles();

    return (
        <View role={role} aria-label={title} style={styles.group}>
            <ThemedText variant="label" tone="textSecondary">
                {title}
            </ThemedText>
            <View style={styles.controls}>{children}</View>
        </View>
    );
}

/** A button, or an option when it has `isSelected`. */
export function Chip({ label, isSelected, onPress }) {
    const styles = useStyles();
    const isOption = isSelected !== undefined;

    return (
        <TouchTarget role={isOption ? 'radio' : 'button'} aria-checked={isSelected} onPress={onPress}>
            <View style={[styles.chip, !isOption && styles.buttonChip, isSelected && styles.selectedChip]}>
                <ThemedText variant="caption" tone={isOption ? 'textPrimary' : 'accent'}>
                    {label}
                </ThemedText>
            </View>
        </TouchTarget>
    );
}

/** `options` maps each label to its value. */
export function ChoiceGroup({ title, options, value, onChange }) {
    return (
        <ControlGroup title={title} role="radiogroup">
            {Object.entries(options).map(([label, optionValue]) => (
                <Chip
                    key={label}
                    label={label}
                    isSelected={optionValue === value}
                    onPress={() => onChange(optionValue)}
                />
            ))}
        </ControlGroup>
    );
}

/** Returns null for an empty `text`, and NaN unless it is a plain number with at most `decimalCount` decimals. */
function parseNumber(text, decimalCount) {
    const normalizedText = text.trim().replace('−', '-').replace(',', '.');
    if (normalizedText === '') {
        return null;
    }
    return new RegExp(`^-?\\d*(\\.\\d{0,${decimalCount}})?$`).test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Calls `onChange` when editing ends with a number in `range`, or with null when an `isOptional` field is empty. */
export function NumberField({ label, value, range: [min, max], decimalCount = 0, isOptional, onChange }) {
    const styles = useStyles();
    const [draft, setDraft] = useState(null);

    function applyDraft() {
        if (!draft) {
            return;
        }
        const number = parseNumber(draft.text, decimalCount);
        if (number === null ? isOptional : number >= min && number <= max) {
            setDraft(null);
            onChange(number);
        } else {
            setDraft({ ...draft, errorText: `Enter ${min.toFixed(decimalCount)} to ${max.toFixed(decimalCount)}` });
        }
    }

    return (
        <View style={styles.field}>
            <TextField
                label={label}
                value={draft?.text ?? String(value ?? '')}
                errorText={draft?.errorText}
                keyboardType="numbers-and-punctuation"
                enterKeyHint="done"
                onChangeText={(text) => setDraft({ text })}
                onBlur={applyDraft}
            />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    group: { gap: 2 },
    controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    chip: {
        minHeight: 38,
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    buttonChip: { borderRadius: 12, backgroundColor: colors.surfaceRaised },
    selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
    field: { flexGrow: 1, flexBasis: 200, paddingVertical: 4 },
}));
