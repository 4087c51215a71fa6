import { evaluateNumericForm } from '../../utils/numericInput';

/** @type {import('../../utils/numericInput').NumericRule} */
export const CRITERION_RULE = { quantity: 'potential', min: -3000, max: 0 };

/** Merges the typed `entries` into `criteria` and validates the result. */
export function evaluateCriteriaForm(criteria, entries) {
    return evaluateNumericForm({
        rules: { minMv: CRITERION_RULE, maxMv: CRITERION_RULE },
        limitPairs: [['minMv', 'maxMv']],
        savedValues: criteria,
        entries,
    });
}
