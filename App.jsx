import { ExpoRoot } from 'expo-router';

import AppProviders from './AppProviders';

export default function App({ adapters }) {
    return (
        <AppProviders adapters={adapters}>
            <ExpoRoot context={require.context('./app')} />
        </AppProviders>
    );
}
