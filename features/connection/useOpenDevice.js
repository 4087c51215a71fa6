import { useNavigation, useRouter } from 'expo-router';

import { useConnectionStore } from './connectionStore';

/** Returns the function that connects to a device and opens Live, unless the user has left the screen meanwhile. */
export function useOpenDevice() {
    const router = useRouter();
    const navigation = useNavigation();
    const connectToDevice = useConnectionStore((state) => state.connectToDevice);

    return async function openDevice(device) {
        const isConnected = await connectToDevice(device);
        if (isConnected && navigation.isFocused()) {
            router.navigate('/live');
        }
    };
}
