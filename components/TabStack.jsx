import { Stack } from 'expo-router';

/** The layout of a tab that has detail screens. Each screen draws its own header. */
export default function TabStack() {
    return <Stack screenOptions={{ headerShown: false }} />;
}
