import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import RenderErrorBoundary from './components/RenderErrorBoundary';
import StartupGate from './components/StartupGate';
import PreferencesProvider from './features/preferences/components/PreferencesProvider';
import { AdaptersContext } from './hooks/useAdapters';
import { StoresContext } from './hooks/useStores';
import { systemServices } from './services/platform/systemServices';
import { createStores } from './stores/createStores';
import { loadStores, startStores } from './stores/startStores';

/** Creates and starts the stores, and provides everything that the routes need. */
export default function AppProviders({ adapters, children }) {
    const [dependencies] = useState({ ...systemServices, ...adapters });
    const [{ stores, i18n }] = useState(() => createStores(dependencies));
    useEffect(() => startStores(stores, dependencies), [stores, dependencies]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <AdaptersContext value={dependencies}>
                        <StoresContext value={stores}>
                            <I18nextProvider i18n={i18n}>
                                <PreferencesProvider>
                                    <StartupGate onRetry={() => loadStores(stores, dependencies)}>
                                        <RenderErrorBoundary onError={adapters.crashReporter.recordError}>
                                            {children}
                                        </RenderErrorBoundary>
                                    </StartupGate>
                                </PreferencesProvider>
                            </I18nextProvider>
                        </StoresContext>
                    </AdaptersContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
