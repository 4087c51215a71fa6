import { Stack } from 'expo-router';

/** The layout of a tab that has detail screens. Each screen draws its own header. */
export default function TabStack() {
    // From iOS 26 a rightward drag anywhere goes back by default, even on a chart. The edge swipe remains.
    return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
