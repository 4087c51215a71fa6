import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ThemedText from './ThemedText';
import Toast from './Toast';
import { CENTERED_COLUMN, MOTION_DURATION_MS, RADIUS, SPACING } from '../constants/layout';
import { useSheetRegistration } from '../hooks/useOpenSheets';
import { createStylesHook } from '../hooks/useTheme';

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS };

/**
 * A bottom sheet. The backdrop, a downward drag on its title and Android's back button call `onClose`.
 * `children` scroll, and the `footer` buttons stay visible. iOS presents one modal at a time, so a flow with several
 * steps changes the content of one sheet.
 */
export default function Sheet({ isOpen: isRequested, onClose, title, message, footer, children }) {
    // When its screen loses focus, a modal stays over the next screen on iOS, and closes without an event on Android.
    const isOpen = useIsFocused() && isRequested;
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const offsetY = useSharedValue(windowHeight);
    const [isPresented, setIsPresented] = useState(isOpen);
    if (isOpen && !isPresented) {
        setIsPresented(true);
    }

    useSheetRegistration(isOpen);

    useEffect(() => {
        offsetY.set(withTiming(isOpen ? 0 : windowHeight, TIMING));
        if (isOpen || !isPresented) {
            return undefined;
        }
        const timerId = setTimeout(() => setIsPresented(false), MOTION_DURATION_MS);
        return () => clearTimeout(timerId);
    }, [isOpen, isPresented, offsetY, windowHeight]);

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
        .onEnd(({ translationY }) => {
            offsetY.set(withTiming(0, TIMING));
            if (translationY > DISMISS_DRAG_DISTANCE) {
                onClose();
            }
        });
    const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
    const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

    return (
        <Modal
            visible={isPresented}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            {/* On Android a modal is a separate window, outside the app's own gesture root. */}
            <GestureHandlerRootView style={[styles.window, !isOpen && styles.closingWindow]}>
                <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
                    <Pressable
                        role="button"
                        aria-label={t('common.dismiss')}
                        onPress={onClose}
                        style={styles.backdrop}
                    />
                </Animated.View>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.frame, { paddingTop: insets.top + SPACING.gap }]}
                >
                    <View style={styles.toastArea}>{isOpen && <Toast />}</View>
                    <Animated.View
                        onAccessibilityEscape={onClose}
                        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.gutter) }, panelStyle]}
                    >
                        <GestureDetector gesture={dragGesture}>
                            <View collapsable={false} style={styles.header}>
                                <View style={styles.grabber} />
                                <ThemedText role="heading" variant="sheetTitle">
                                    {title}
                                </ThemedText>
                            </View>
                        </GestureDetector>
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                            {Boolean(message) && <ThemedText tone="textSecondary">{message}</ThemedText>}
                            {children}
                        </ScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </Animated.View>
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}

const useStyles = createStylesHook((colors) => ({
    window: { flex: 1 },
    closingWindow: { pointerEvents: 'none' },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    toastArea: { marginHorizontal: SPACING.gutter, bottom: SPACING.gap, pointerEvents: 'box-none' },
    panel: {
        ...CENTERED_COLUMN,
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
    },
    header: { gap: 16, paddingTop: 10, paddingBottom: 10, paddingHorizontal: SPACING.gutter },
    grabber: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colors.textSecondary },
    content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
    footer: { gap: SPACING.gap, paddingTop: 18, paddingHorizontal: SPACING.gutter },
}));
