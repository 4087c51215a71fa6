import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import ToastHost from '../components/ToastHost';
import { useAuthStore } from '../features/auth/authStore';
import { useTheme } from '../hooks/useTheme';

export default function RootLayout() {
    const { colors, colorScheme } = useTheme();
    const isSignedIn = useAuthStore((state) => state.user !== null);
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

    return (
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(tabs)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="sign-in" />
                </Stack.Protected>
            </Stack>
            <ToastHost />
        </ThemeProvider>
    );
}
