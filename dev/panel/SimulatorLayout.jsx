import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { useFonts } from 'expo-font';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import SimulatorPanel from './SimulatorPanel';
import ThemedIcon from '../../components/ThemedIcon';
import ThemedText from '../../components/ThemedText';
import TouchTarget from '../../components/TouchTarget';
import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PANEL_WIDTH = 500;
const PANEL_GAP = 32;
const WINDOW_MARGIN = 20;
const TOTAL_WIDTH = PHONE_WIDTH + PANEL_GAP + PANEL_WIDTH;

/** A browser renders a modal in a child of `body`, outside the app's view. This rule confines it to the phone frame. */
function createModalCss(frameHeight) {
    return `body > div:not(#root):has([aria-modal]) {
        position: fixed; contain: paint; border-radius: ${RADIUS.card}px;
        top: calc(50% - ${frameHeight / 2}px); left: calc(50% - ${TOTAL_WIDTH / 2}px);
        width: ${PHONE_WIDTH}px; height: ${frameHeight}px;
    }`;
}

/** A strip that expands into the panel. It is above the app, where the keyboard cannot cover its fields. */
function CollapsiblePanel({ simulator, openHeight }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <View style={[styles.collapsiblePanel, { paddingTop: insets.top }]}>
            <TouchTarget aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.strip}>
                <ThemedText variant="label" tone="onBrand">
                    Simulator
                </ThemedText>
                <ThemedIcon icon={isOpen ? ChevronUp : ChevronDown} tone="onBrand" size={16} />
            </TouchTarget>
            {isOpen && (
                <View style={[styles.openPanel, { height: openHeight }]}>
                    <SimulatorPanel simulator={simulator} />
                </View>
            )}
        </View>
    );
}

/** Gives the app (`children`) and the control panel separate areas. Resizing the window keeps the app mounted. */
export default function SimulatorLayout({ simulator, children }) {
    const styles = useStyles();
    const { width, height } = useWindowDimensions();
    const [areFontsLoaded] = useFonts({ Sora_400Regular, Sora_600SemiBold });
    const isWide = Platform.OS === 'web' && width >= TOTAL_WIDTH + 2 * WINDOW_MARGIN;
    const frameHeight = Math.min(PHONE_HEIGHT, height - 2 * WINDOW_MARGIN);

    return (
        <SafeAreaProvider style={[styles.window, isWide ? styles.wideWindow : styles.narrowWindow]}>
            <View style={isWide ? [styles.phoneFrame, { height: frameHeight }] : styles.app}>{children}</View>
            {areFontsLoaded && isWide && (
                <View style={{ width: PANEL_WIDTH, height: frameHeight + 2 * WINDOW_MARGIN }}>
                    <style>{createModalCss(frameHeight)}</style>
                    <SimulatorPanel simulator={simulator} />
                </View>
            )}
            {areFontsLoaded && !isWide && <CollapsiblePanel simulator={simulator} openHeight={height * 0.4} />}
        </SafeAreaProvider>
    );
}

const useStyles = createStylesHook((colors) => ({
    window: { backgroundColor: colors.background },
    wideWindow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: PANEL_GAP },
    narrowWindow: { flexDirection: 'column-reverse' },
    app: { flex: 1 },
    phoneFrame: {
        width: PHONE_WIDTH,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        boxShadow: `0 0 0 8px ${colors.surfaceRaised}, 0 0 0 9px ${colors.textDisabled}, 0 0 120px ${colors.brandShadow}`,
    },
    collapsiblePanel: { backgroundColor: colors.brand },
    strip: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 4 },
    openPanel: { marginBottom: 3, backgroundColor: colors.background },
}));
