import { useRouter } from 'expo-router';

/** Returns the function that opens a session on the Archives tab, with the list of archives under it. */
export function useOpenSession() {
    const router = useRouter();
    return (sessionId) => router.navigate(`/archives/${sessionId}`, { withAnchor: true });
}
