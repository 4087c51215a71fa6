import { Redirect } from 'expo-router';

import { useAuthStore } from '../features/auth/authStore';

export default function NotFoundRoute() {
    const isSignedIn = useAuthStore((state) => state.user !== null);

    return <Redirect href={isSignedIn ? '/' : '/sign-in'} />;
}
