import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import FatalErrorScreen from './FatalErrorScreen';
import { useLifecycleStore } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the stored data have loaded. */
export default function StartupGate({ onRetry, children }) {
    const { colorScheme } = useTheme();
    const status = useLifecycleStore((state) => state.status);
    const error = useLifecycleStore((state) => state.error);
    const [areFontsLoaded, fontError] = useFonts({ Sora_400Regular, Sora_600SemiBold, Sora_700Bold });
    const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

    useEffect(() => {
        if (!isLoading) {
            SplashScreen.hide();
        }
    }, [isLoading]);

    if (isLoading) {
        return null;
    }
    return (
        <>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            {status === 'failed' ? <FatalErrorScreen error={error} onRetry={onRetry} /> : children}
        </>
    );
}
