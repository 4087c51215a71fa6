function getOutcomeType({ changes, error }) {
    if (changes.length === 0) {
        return 'notSent';
    }
    if (changes.some((change) => !change.isVerified)) {
        return 'unverified';
    }
    if (changes.every((change) => change.result === 'failed')) {
        return error.details.field ? 'fieldRejected' : 'failed';
    }
    return changes.every((change) => change.result === 'ok') ? 'ok' : 'mismatch';
}

/** Summarizes a write. `error` is the cause of a failure, unless `message` already gives it. */
export function describeOutcome(outcome, t) {
    const type = getOutcomeType(outcome);
    const isFieldRejected = type === 'fieldRejected';
    return {
        isSuccess: type === 'ok',
        title: t(`configuration.outcome.${type}.title`),
        message: t(`configuration.outcome.${type}.message`, {
            field: isFieldRejected && t(`configuration.fields.${outcome.error.details.field}`),
        }),
        error: isFieldRejected ? null : outcome.error,
    };
}
