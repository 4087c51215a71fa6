import { scaleLinear } from 'd3-scale';

// Keeps the normal ripple of a steady potential from filling the height.
const MIN_SPAN_MV = 150;

/** Returns the mean OFF potential of each bucket; null for one without a measured value. */
function calculateBucketMeans({ sumsMv, counts }) {
    return counts.map((count, bucketIndex) => (count === 0 ? null : sumsMv[bucketIndex] / count));
}

/**
 * Returns the SVG path of the bucket means inside `width` × `height`, with more negative potentials higher and a break
 * at each bucket that has no measured value.
 */
export function createSparklinePath(sparkline, { width, height }) {
    const meansMv = calculateBucketMeans(sparkline);
    const measuredMeansMv = meansMv.filter((meanMv) => meanMv !== null);
    const minMv = Math.min(...measuredMeansMv);
    const maxMv = Math.max(...measuredMeansMv);
    const paddingMv = Math.max(MIN_SPAN_MV - (maxMv - minMv), 0) / 2;
    const getX = scaleLinear([0, meansMv.length - 1], [0, width]);
    const getY = scaleLinear([minMv - paddingMv, maxMv + paddingMv], [0, height]);
    const commands = meansMv.map((meanMv, bucketIndex) => {
        if (meanMv === null) {
            return '';
        }
        const point = `${getX(bucketIndex).toFixed(1)} ${getY(meanMv).toFixed(1)}`;
        // The zero-length line draws a bucket without neighbours as a dot.
        return bucketIndex === 0 || meansMv[bucketIndex - 1] === null ? `M${point}h0` : `L${point}`;
    });
    return commands.join('');
}
