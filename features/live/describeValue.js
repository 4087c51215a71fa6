import { MISSING_VALUE } from '../../utils/numberFormat';

/** Returns the screen reader's text for a formatted `value`, followed by those `notes` that are present. */
export function describeValue({ quantity, value, unit, ageText, notes = [] }, t) {
    const valueText = value === MISSING_VALUE ? t('live.notMeasured') : [value, unit].filter(Boolean).join(' ');
    const ageNote = ageText && t('live.age', { age: ageText });
    return [t(`protection.quantities.${quantity}`), valueText, ageNote, ...notes].filter(Boolean).join(', ');
}
