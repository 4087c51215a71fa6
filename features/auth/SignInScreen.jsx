import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SignInForm from './components/SignInForm';
import BrandMark from '../../components/BrandMark';
import ScreenBackground from '../../components/ScreenBackground';
import ScrollContent from '../../components/ScrollContent';
import ThemedIcon from '../../components/ThemedIcon';
import ThemedText from '../../components/ThemedText';
import { CENTERED_COLUMN, SPACING } from '../../constants/layout';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import LanguageToggle from '../preferences/components/LanguageToggle';

// Keeps the Sign in button above the keyboard while the password is typed.
const KEYBOARD_CLEARANCE = 110;

export default function SignInScreen() {
    const { t } = useTranslation();
    // On a small phone the logo shares the first row, so that an error leaves the Sign in button visible.
    const isCompact = useIsCompactLayout();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);

    return (
        <ScreenBackground>
            <ScrollContent bottomOffset={KEYBOARD_CLEARANCE} contentStyle={[styles.content, { paddingBottom }]}>
                <View style={styles.header}>
                    <View>{isCompact && <BrandMark />}</View>
                    <LanguageToggle />
                </View>
                <View style={styles.main}>
                    {!isCompact && <BrandMark />}
                    <View style={styles.introduction}>
                        <ThemedText role="heading" variant="display">
                            Katovolt
                        </ThemedText>
                        <ThemedText variant="lead" tone="textSecondary">
                            {t('auth.tagline')}
                        </ThemedText>
                    </View>
                    <SignInForm />
                </View>
                <View style={styles.privacy}>
                    <ThemedIcon icon={ShieldCheck} size={15} />
                    <ThemedText variant="caption" tone="textSecondary">
                        {t('auth.privacy')}
                    </ThemedText>
                </View>
            </ScrollContent>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    content: { ...CENTERED_COLUMN, maxWidth: 480, flexGrow: 1, paddingTop: 8 },
    header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
    main: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gutter },
    introduction: { gap: 8, marginBottom: 8 },
    privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
