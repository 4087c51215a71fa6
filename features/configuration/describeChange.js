import { CONFIG_FIELDS, formatConfigValue } from './configFields';
import { MISSING_VALUE } from '../../utils/numberFormat';
import { formatQuantity } from '../../utils/numericInputText';
import { translateError } from '../../utils/translateError';

const REJECTION_CODES = ['out_of_range', 'device_rejected'];

/** @returns {'ok' | 'mismatch' | 'unverified' | 'rejected' | 'cancelled' | 'failed'} */
export function getChangeStatus({ result, isVerified, errorCode }) {
    if (result !== 'failed') {
        return result;
    }
    if (!isVerified) {
        return 'unverified';
    }
    if (errorCode === 'cancelled') {
        return 'cancelled';
    }
    return REJECTION_CODES.includes(errorCode) ? 'rejected' : 'failed';
}

function formatChangeValue(field, value, context) {
    if (value === null) {
        return MISSING_VALUE;
    }
    if (field === 'clock') {
        return (Number(value) > 0 ? '+' : '') + formatQuantity(Number(value), 'seconds', context);
    }
    return field === 'firmware' ? value : formatConfigValue(field, value, context);
}

/** Returns the texts of a change that need no result, so it also serves one that has not been sent. */
export function describeValues({ field, oldValue, newValue }, context) {
    return {
        label: context.t(`configuration.fields.${field}`),
        oldText: formatChangeValue(field, oldValue, context),
        newText: formatChangeValue(field, newValue, context),
    };
}

function describeDetail({ field, oldValue, newValue, storedValue, errorCode }, status, context) {
    if (status === 'mismatch') {
        const value = formatChangeValue(field, storedValue, context);
        return CONFIG_FIELDS.includes(field) && oldValue === newValue
            ? context.t('configuration.unrequestedValue', { value })
            : context.t('configuration.storedValue', { value });
    }
    if (status === 'unverified') {
        return context.t('configuration.unverifiedDetail');
    }
    return status === 'failed' && errorCode ? translateError({ code: errorCode }, context.t).title : null;
}

/**
 * Returns a logged change's `label`, `oldText`, `newText`, `status` and `resultText`. `detailText` explains a result
 * that needs it, and is otherwise null.
 *
 * @param {import('./changeLogStore').ConfigChange} change
 * @param {{ t: Function, formatters: object }} context
 */
export function describeChange(change, context) {
    const status = getChangeStatus(change);
    return {
        ...describeValues(change, context),
        status,
        resultText: context.t(`configuration.results.${status}`),
        detailText: describeDetail(change, status, context),
    };
}
