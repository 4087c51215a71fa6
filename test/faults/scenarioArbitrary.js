import * as fc from 'fast-check';

import { FAULTS } from './faults';
import { MAX_WINDOW_SIZE, OPERATIONS } from './operations';

const DEFAULT_WEIGHT = 3;

const createRecordArbitrary = (model) => fc.record(model, { noNullPrototype: true });

/** A fault starts `delayMs` after the operation has caused `progressPct` percent of its estimated events. */
function createFaultArbitrary(operationName) {
    const arbitraries = Object.entries(FAULTS)
        .filter(([, { operationNames }]) => operationNames?.includes(operationName) ?? true)
        .map(([name, { parameters = {}, weight = DEFAULT_WEIGHT }]) => ({
            weight,
            arbitrary: createRecordArbitrary({
                name: fc.constant(name),
                parameters: createRecordArbitrary(parameters),
                progressPct: fc.nat(99),
                delayMs: fc.oneof({ arbitrary: fc.constant(0), weight: 6 }, fc.nat(50), fc.nat(150), fc.nat(3000)),
            }),
        }));
    return fc.oneof(...arbitraries);
}

function createStepArbitrary([operationName, { parameters }]) {
    return createRecordArbitrary({
        operationName: fc.constant(operationName),
        parameters: createRecordArbitrary(parameters),
        // When set, the operation starts this long after a new connection attempt, which may still be in its handshake.
        earlyStartMs: fc.oneof({ arbitrary: fc.constant(null), weight: 9 }, fc.integer({ min: 300, max: 1200 })),
        faults: fc.array(createFaultArbitrary(operationName), { minLength: 1, maxLength: 4 }),
    });
}

/** Without `noBias`, fast-check prefers small numbers, which would put most faults at the start of an operation. */
export const scenarioArbitrary = fc.noBias(
    createRecordArbitrary({
        role: fc.constantFrom('engineer', 'engineer', 'engineer', 'engineer', 'technician'),
        linkProfile: fc.constantFrom('android', 'ios', 'legacy'),
        windowSize: fc.constantFrom(MAX_WINDOW_SIZE, 3, 1),
        storageLatencyMs: fc.constantFrom(1, 20, 120),
        steps: fc.array(fc.oneof(...Object.entries(OPERATIONS).map(createStepArbitrary)), {
            minLength: 1,
            maxLength: 3,
        }),
    }),
);
