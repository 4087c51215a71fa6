import { useState } from 'react';

/**
 * Keeps the rows where they are while a finger is on the list. Their values still update.
 * Returns the devices to show, and the touch handlers for the list's container.
 */
export function useStableDeviceOrder(devices) {
    const [devicesAtTouchStart, setDevicesAtTouchStart] = useState(null);
    const releaseOrder = () => setDevicesAtTouchStart(null);
    const getCurrentDevice = (previous) => devices.find(({ bleId }) => bleId === previous.bleId) ?? previous;

    return {
        orderedDevices: devicesAtTouchStart?.map(getCurrentDevice) ?? devices,
        touchHandlers: {
            onTouchStart: () => setDevicesAtTouchStart(devices),
            onTouchEnd: releaseOrder,
            onTouchCancel: releaseOrder,
        },
    };
}
