import { StyleSheet, View } from 'react-native';

import ConnectionBanner from './ConnectionBanner';
import ScreenBackground from '../../../components/ScreenBackground';
import { CENTERED_COLUMN, SPACING } from '../../../constants/layout';

/**
 * The frame of every signed-in screen: a fixed `header`, the connection banner and an optional `toolbar`.
 * `children` fill the rest, usually as `ScrollContent` or a list with `useContentStyle`.
 */
export default function TabScreen({ header, toolbar, children }) {
    return (
        <ScreenBackground>
            <View style={styles.column}>
                <View style={styles.top}>
                    {header}
                    <ConnectionBanner />
                    {toolbar}
                </View>
                {children}
            </View>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    column: { ...CENTERED_COLUMN, flex: 1 },
    top: { gap: 10, paddingTop: 8, paddingBottom: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
