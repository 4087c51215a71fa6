import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';
import { CENTERED_COLUMN, RADIUS, SIZE, SPACING } from '../constants/layout';
import { GRADIENTS } from '../constants/theme';
import { FONT_FAMILY } from '../constants/typography';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useTabBarInsets } from '../hooks/useTabBarInsets';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { applyOpacity } from '../utils/color';

// iOS has no trait for `tablist` or `tab`. VoiceOver announces a tab and its position only inside a `tabbar`.
const BAR_ROLE_PROPS = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function getTabTone({ isSelected, disabledReason }) {
    if (isSelected) {
        return 'onBrand';
    }
    return disabledReason ? 'textDisabled' : 'textSecondary';
}

function Tab({ tab }) {
    const styles = useStyles();
    const tone = getTabTone(tab);
    // Equal widths would cut the longest label on a narrow phone, so there each tab takes its label's width.
    const widthStyle = useIsCompactLayout() ? { flexGrow: 1 } : { flex: tab.isSelected ? 1.2 : 1 };

    // A disabled tab still takes presses, so that it can say why it is disabled.
    return (
        <TouchTarget
            role="tab"
            aria-selected={tab.isSelected}
            accessibilityHint={tab.disabledReason}
            onPress={tab.onPress}
            style={[styles.tab, widthStyle, tab.isSelected && styles.selectedTab]}
        >
            {tab.isSelected && (
                <LinearGradient {...GRADIENTS.selectedTab} style={[StyleSheet.absoluteFill, styles.gradient]} />
            )}
            <View aria-disabled={Boolean(tab.disabledReason)} style={styles.tabContent}>
                <ThemedIcon icon={tab.icon} tone={tone} size={22} />
                <ThemedText
                    variant="small"
                    tone={tone}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                    style={[styles.label, tab.isSelected && styles.selectedLabel]}
                >
                    {tab.label}
                </ThemedText>
            </View>
        </TouchTarget>
    );
}

/** @param {{ tabs: { key, icon, label, isSelected, disabledReason?: string, onPress }[] }} props */
export default function FloatingTabs({ tabs }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { tabBarBottom } = useTabBarInsets();
    const isCompact = useIsCompactLayout();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

    if (isKeyboardVisible) {
        return null;
    }
    return (
        <View style={[styles.dock, { paddingBottom: tabBarBottom, paddingHorizontal: isCompact ? 8 : 16 }]}>
            <LinearGradient
                colors={[applyOpacity(colors.background, 0), colors.background]}
                locations={[0, 0.45]}
                style={[StyleSheet.absoluteFill, styles.fade]}
            />
            <View {...BAR_ROLE_PROPS} collapsable={false} style={styles.bar}>
                {tabs.map((tab) => (
                    <Tab key={tab.key} tab={tab} />
                ))}
            </View>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    dock: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: 8, pointerEvents: 'box-none' },
    fade: { pointerEvents: 'none' },
    bar: {
        ...CENTERED_COLUMN,
        maxWidth: SIZE.maxColumnWidth - 2 * SPACING.gutter,
        height: SIZE.tabBar,
        flexDirection: 'row',
        padding: 4,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: `0 6px 18px ${colors.shadow}`,
    },
    tab: { borderRadius: RADIUS.pill },
    selectedTab: {
        minWidth: 64,
        paddingHorizontal: 6,
        backgroundColor: colors.brand,
        boxShadow: `0 0 16px ${colors.brandShadow}`,
    },
    gradient: { borderRadius: RADIUS.pill },
    tabContent: { alignItems: 'center', gap: 2 },
    label: { fontSize: 10.5 },
    selectedLabel: { fontFamily: FONT_FAMILY.semibold },
}));
