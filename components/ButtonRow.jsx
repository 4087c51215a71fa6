import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays buttons side by side and stacks them when their labels do not fit. The last takes most of the spare width. */
export default function ButtonRow({ children }) {
    const buttons = Children.toArray(children);

    return (
        <View style={styles.row}>
            {buttons.map((button, index) => (
                <View key={button.key} style={[styles.cell, index === buttons.length - 1 && styles.lastCell]}>
                    {button}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    cell: { flexGrow: 1, maxWidth: '100%' },
    lastCell: { flexGrow: 8 },
});
