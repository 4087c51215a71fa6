import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import { createSparklinePath } from '../sparklinePath';

const HEIGHT = 24;
const STROKE_WIDTH = 1.5;

/** Decorative: the badge on the same card states the result in words. */
export default function SessionSparkline({ sparkline, width }) {
    const { colors } = useTheme();
    const path = createSparklinePath(sparkline, { width: width - 2 * STROKE_WIDTH, height: HEIGHT - 2 * STROKE_WIDTH });

    if (!path) {
        return null;
    }
    return (
        <Svg aria-hidden width={width} height={HEIGHT} viewBox={`${-STROKE_WIDTH} ${-STROKE_WIDTH} ${width} ${HEIGHT}`}>
            <Path
                d={path}
                fill="none"
                stroke={colors.seriesOff}
                strokeWidth={STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
