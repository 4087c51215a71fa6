import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../constants/layout';
import { useContentStyle } from '../hooks/useContentStyle';

// Keeps the focused field's error text above the keyboard as well.
const KEYBOARD_CLEARANCE = 64;

/** The scrolling body of a tab screen. The focused field stays above the keyboard. */
export default function ScrollContent({ contentStyle, ...scrollViewProps }) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[useContentStyle(), { gap: SPACING.gap }, contentStyle]}
            {...scrollViewProps}
        />
    );
}
