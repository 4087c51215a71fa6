import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { LOGO_SHIELD_PATH, LOGO_WAVE_PATH } from '../constants/logo';
import { GRADIENTS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const MARK_SIZE = 84;
const GLYPH_SIZE = 68;

export default function BrandMark() {
    const { colors } = useTheme();

    return (
        <LinearGradient {...GRADIENTS.brand} style={styles.mark}>
            <Svg aria-hidden width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox="0 0 24 24">
                <Path
                    d={`${LOGO_SHIELD_PATH} ${LOGO_WAVE_PATH}`}
                    fill="none"
                    stroke={colors.onBrand}
                    strokeWidth={1.25}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
});
