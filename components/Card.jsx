import { View } from 'react-native';

import TouchTarget from './TouchTarget';
import { RADIUS, SPACING } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';

/** A rounded surface; a button when it has `onPress`. */
export default function Card({ style, ...containerProps }) {
    const styles = useStyles();
    const Container = containerProps.onPress ? TouchTarget : View;

    return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createStylesHook((colors) => ({
    card: {
        padding: SPACING.cardPadding,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
