function incrementCount(counts, name) {
    counts[name] = (counts[name] ?? 0) + 1;
}

function formatCounts(counts) {
    const entries = Object.entries(counts).sort(([, first], [, second]) => second - first);
    return entries.map(([name, count]) => `${name} ${count}`).join(', ');
}

/** Counts how the operations of a run ended, and which faults were injected while one was running. */
export function createStatistics() {
    const totals = { operations: 0, operationsWithFault: 0, plannedFaults: 0, injectedFaults: 0 };
    const outcomeCounts = {};
    const faultCounts = {};

    return {
        totals,
        outcomeCounts,
        faultCounts,

        addResult({ step, outcome, injectedFaults }) {
            totals.operations += 1;
            totals.operationsWithFault += Math.min(injectedFaults.length, 1);
            totals.plannedFaults += step.faults.length;
            totals.injectedFaults += injectedFaults.length;
            outcomeCounts[step.operationName] ??= {};
            incrementCount(outcomeCounts[step.operationName], outcome);
            injectedFaults.forEach(({ name }) => incrementCount(faultCounts, name));
        },

        formatReport() {
            const rows = Object.entries({ totals, ...outcomeCounts, faults: faultCounts });
            return rows.map(([name, counts]) => `${name}: ${formatCounts(counts)}\n`).join('');
        },
    };
}
