import { ScrollView, StyleSheet } from 'react-native';

import ErrorState from './ErrorState';
import ScreenBackground from './ScreenBackground';
import { CENTERED_COLUMN, SPACING } from '../constants/layout';

export default function FatalErrorScreen({ error, onRetry }) {
    return (
        <ScreenBackground>
            <ScrollView contentContainerStyle={styles.content}>
                <ErrorState error={error} onRetry={onRetry} />
            </ScrollView>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    content: { ...CENTERED_COLUMN, flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
});
