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

const isUnrequested = ({ field, oldValue, newValue }) => CONFIG_FIELDS.includes(field) && oldValue === newValue;

function describeDetail(change, status, context) {
    const { field, storedValue, errorCode } = change;
    if (isUnrequested(change)) {
        return context.t('configuration.unrequestedDetail');
    }
    if (status === 'mismatch') {
        return context.t('configuration.storedValue', { value: formatChangeValue(field, storedValue, context) });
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
    const newValue = isUnrequested(change) ? change.storedValue : change.newValue;
    return {
        ...describeValues({ ...change, newValue }, context),
        status,
        resultText: context.t(`configuration.results.${status}`),
        detailText: describeDetail(change, status, context),
    };
}
