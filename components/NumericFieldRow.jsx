import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import NumericField from './NumericField';
import ThemedText from './ThemedText';
import { SPACING } from '../constants/layout';
import { MAX_FONT_SCALE } from '../constants/typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getInputFormat, parseNumericInput } from '../utils/numericInput';
import {
    createInputEntry,
    describeInputError,
    formatQuantity,
    formatRange,
    formatUnit,
    getInputText,
} from '../utils/numericInputText';

const FIELD_WIDTH = 116;

/**
 * A labelled number in a `ListGroup`. The line under the label shows the error, else the saved value of a changed
 * number, else `hint` or the range.
 *
 * @param {object} props
 * @param {import('../utils/numericInput').NumericRule} props.rule
 * @param {import('../utils/numericInput').InputEntry} [props.entry] Absent until `onChange` has delivered one.
 * @param {import('../utils/numericInput').InputError} [props.error]
 */
export default function NumericFieldRow(props) {
    const {
        label,
        accessibilityLabel = label,
        hint,
        rule,
        savedValue,
        entry,
        error,
        isReadOnly,
        formatters,
        onChange,
    } = props;
    const { t } = useTranslation();
    const fieldWidth = FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const context = { t, formatters };
    const savedText = formatQuantity(savedValue, rule.quantity, context);
    const unit = formatUnit(rule.quantity, context);
    const isChanged = Boolean(entry) && parseNumericInput(entry, rule).value !== savedValue;
    const errorText = error && describeInputError({ error, entry, rule }, context);
    const hintText = isChanged
        ? t('configuration.previousValue', { value: savedText })
        : (hint ?? t('configuration.range', formatRange(rule, context)));
    useAnnouncement(errorText);

    return (
        <View accessible={isReadOnly} style={styles.row}>
            <View style={[styles.text, { flexBasis: fieldWidth }]}>
                <ThemedText variant="rowTitle">{label}</ThemedText>
                <ThemedText variant="caption" tone={error ? 'danger' : 'textSecondary'}>
                    {errorText ?? hintText}
                </ThemedText>
            </View>
            {isReadOnly ? (
                <ThemedText variant="heading">{savedText}</ThemedText>
            ) : (
                <NumericField
                    aria-label={accessibilityLabel}
                    accessibilityHint={`${unit}. ${errorText ?? hintText}`}
                    inputMode={
                        getInputFormat(rule.quantity, formatters.potentialUnit).decimalCount > 0 ? 'decimal' : 'numeric'
                    }
                    value={getInputText({ entry, savedValue, rule }, formatters)}
                    onChangeText={(text) => onChange(createInputEntry(text, rule, formatters))}
                    unit={unit}
                    width={fieldWidth}
                    isChanged={isChanged}
                    isInvalid={Boolean(error)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // The field moves under its label when enlarged text leaves the label too little room.
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingVertical: SPACING.gap },
    text: { flexGrow: 1, gap: 1 },
});
