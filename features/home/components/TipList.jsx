import { StyleSheet, View } from 'react-native';

import IconCircle from '../../../components/IconCircle';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';

export default function TipList({ tips }) {
    return tips.map(({ icon, text }) => (
        <View key={text} style={styles.tip}>
            <IconCircle icon={icon} size={36} />
            <ThemedText tone="textSecondary" style={styles.text}>
                {text}
            </ThemedText>
        </View>
    ));
}

const styles = StyleSheet.create({
    tip: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    text: { flex: 1 },
});
