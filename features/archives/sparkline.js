import { NOT_MEASURED } from './recordColumns';

/**
 * The sum and count of the measured OFF potentials in each bucket of `bucketLength` consecutive records. Buckets merge
 * in pairs as the session grows, so extending it reads no stored record.
 *
 * @typedef {{ bucketLength: number, sumsMv: number[], counts: number[] }} Sparkline
 */

const MAX_BUCKET_COUNT = 64;

/** @type {Sparkline} */
export const EMPTY_SPARKLINE = { bucketLength: 1, sumsMv: [], counts: [] };

function sumPairs(values) {
    const length = Math.ceil(values.length / 2);
    return Array.from({ length }, (_, index) => values[2 * index] + (values[2 * index + 1] ?? 0));
}

/** Returns `sparkline`, which covers `recordCount` records, with the column `offMv` appended. */
export function extendSparkline(sparkline, recordCount, offMv) {
    let { bucketLength } = sparkline;
    let sumsMv = [...sparkline.sumsMv];
    let counts = [...sparkline.counts];
    while (recordCount + offMv.length > bucketLength * MAX_BUCKET_COUNT) {
        bucketLength *= 2;
        sumsMv = sumPairs(sumsMv);
        counts = sumPairs(counts);
    }
    while (counts.length * bucketLength < recordCount + offMv.length) {
        sumsMv.push(0);
        counts.push(0);
    }
    for (let rowIndex = 0; rowIndex < offMv.length; rowIndex += 1) {
        if (offMv[rowIndex] !== NOT_MEASURED) {
            const bucketIndex = Math.floor((recordCount + rowIndex) / bucketLength);
            sumsMv[bucketIndex] += offMv[rowIndex];
            counts[bucketIndex] += 1;
        }
    }
    return { bucketLength, sumsMv, counts };
}
