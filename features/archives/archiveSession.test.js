import * as fc from 'fast-check';

import { extendSession, selectTargetSession } from './archiveSession';
import { countRecordsByStatus } from './offHistogram';
import { createRecordColumns } from './recordColumns';
import { createSparklinePath } from './sparklinePath';
import { createSamples } from '../../test/support/archiveRecords';
import { getProtectionStatus } from '../protection/assessment';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 100 };
const ARCHIVE = { archiveId: 1, firstIndex: 0, recordCount: 150_000 };

const potentialsArbitrary = fc.array(fc.option(fc.integer({ min: -3100, max: 100 })), {
    size: 'large',
    maxLength: 300,
});
const selectSession = (latestSession) =>
    selectTargetSession({ latestSession, archive: ARCHIVE, createUuid: () => 'new' });

/** Returns a session that received each of `batches`, a list of OFF potentials, in one write. */
function createSession(...batches) {
    return batches.reduce((session, potentials) => {
        const samples = createSamples(potentials.length, (position) => ({ offMv: potentials[position] }));
        return extendSession(session, createRecordColumns(samples, session.recordCount), 0);
    }, selectSession(null));
}

test.each([
    [99_999, 99_999, 'latest'],
    [100_000, 100_000, 'new'],
    [100_000, 120_000, 'latest'],
])('a session with %i of %i records is followed by the %s session', (recordCount, expectedRecordCount, expectedId) => {
    const latestSession = { ...ARCHIVE, id: 'latest', recordCount, expectedRecordCount };

    expect(selectSession(latestSession).id).toBe(expectedId);
});

test('the histogram assesses records exactly as their own values do, for any criteria', () => {
    const limitArbitrary = fc.integer({ min: -3000, max: 0 });
    const arbitraries = [potentialsArbitrary, potentialsArbitrary, fc.tuple(limitArbitrary, limitArbitrary)];
    const property = fc.property(...arbitraries, (firstBatch, secondBatch, limits) => {
        const criteria = { minMv: Math.min(...limits), maxMv: Math.max(...limits) };
        const boundaryBatch = limits.flatMap((limitMv) => [limitMv - 1, limitMv, limitMv + 1]);
        const expectedCounts = { protected: 0, underProtected: 0, overProtected: 0, notMeasured: 0 };
        for (const offMv of [...firstBatch, ...secondBatch, ...boundaryBatch]) {
            expectedCounts[getProtectionStatus(offMv, criteria)] += 1;
        }

        const { offHistogram } = createSession(firstBatch, secondBatch, boundaryBatch);

        expect(expectedCounts).toMatchObject(countRecordsByStatus(offHistogram, criteria));
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('the sparkline does not depend on how the records were split into writes', () => {
    const property = fc.property(potentialsArbitrary, potentialsArbitrary, (firstBatch, secondBatch) => {
        const expectedSparkline = createSession([...firstBatch, ...secondBatch]).sparkline;

        expect(createSession(firstBatch, secondBatch).sparkline).toEqual(expectedSparkline);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
    ['puts more negative potentials higher', [-1200, -800], 'M0.0 0.0h0L90.0 20.0'],
    ['centres a flat series', [-900, -900], 'M0.0 10.0h0L90.0 10.0'],
    ['draws one record as a dot', [-900], 'M45.0 10.0h0'],
    ['breaks at unmeasured records', [-900, null, -900], 'M0.0 10.0h0M90.0 10.0h0'],
    ['is empty without a measured record', [null, null], ''],
])('the sparkline path %s', (_, potentials, expectedPath) => {
    expect(createSparklinePath(createSession(potentials).sparkline, { width: 90, height: 20 })).toBe(expectedPath);
});
