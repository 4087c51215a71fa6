import { useRouter } from 'expo-router';

import { useScanStore } from './scanStore';

/** Returns the function that opens Home and starts a scan. */
export function useFindDevice() {
    const router = useRouter();
    const startScan = useScanStore((state) => state.startScan);

    return function findDevice() {
        router.navigate('/');
        startScan();
    };
}
