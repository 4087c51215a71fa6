import { StyleSheet, View } from 'react-native';

import { SERIES_TONES } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

/** The colour of a potential's line in the chart. */
export default function SeriesDot({ quantity }) {
    const { colors } = useTheme();

    return <View style={[styles.dot, { backgroundColor: colors[SERIES_TONES[quantity]] }]} />;
}

const styles = StyleSheet.create({
    dot: { width: 8, height: 8, borderRadius: 4 },
});
