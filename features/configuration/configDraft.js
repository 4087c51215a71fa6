import { LIMIT_PAIRS, NUMERIC_FIELD_RULES } from './configFields';
import { parseSiteName } from './siteName';
import { evaluateNumericForm } from '../../utils/numericInput';

/** Merges a draft's `entries` into the device's `config` and validates all of the result, as the device does. */
export function evaluateDraft(config, entries) {
    const { values, errors, editedFields } = evaluateNumericForm({
        rules: NUMERIC_FIELD_RULES,
        limitPairs: LIMIT_PAIRS,
        savedValues: config,
        entries,
    });
    const siteName = parseSiteName(entries.siteName?.text ?? config.siteName);
    if (siteName.error) {
        errors.siteName = siteName.error;
    } else {
        values.siteName = siteName.value;
    }
    if (entries.siteName && siteName.value !== config.siteName) {
        editedFields.push('siteName');
    }
    return { values, errors, editedFields, isValid: Object.keys(errors).length === 0 };
}

/** @returns {'alwaysOff' | 'mostlyOff' | null} An OFF time of 0 means continuous output. */
export function getCycleWarning({ interruptOnS, interruptOffS }) {
    if (interruptOffS === 0 || interruptOffS < interruptOnS) {
        return null;
    }
    return interruptOnS === 0 ? 'alwaysOff' : 'mostlyOff';
}
