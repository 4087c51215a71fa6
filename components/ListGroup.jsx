import { Children } from 'react';
import { View } from 'react-native';

import Card from './Card';
import { createStylesHook } from '../hooks/useTheme';

/** A card of rows with a divider between each two. */
export default function ListGroup({ children, ...cardProps }) {
    const styles = useStyles();

    return (
        <Card style={styles.group} {...cardProps}>
            {Children.toArray(children).map((row, index) => (
                <View key={row.key} style={index > 0 && styles.dividedRow}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    group: { paddingVertical: 0 },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
