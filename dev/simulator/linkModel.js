import { countFragmentPackets } from './linkProfiles';

/**
 * Times the fragments of one connection: packets move only at connection events, at most `packetsPerEvent` in each
 * direction. No timer runs while both queues are empty.
 */
export function createLinkModel(parameters) {
    const uplinkQueue = [];
    const downlinkQueue = [];
    const nextEventCallbacks = [];
    const connectedAtMs = Date.now();
    let intervalMs = parameters.intervalMs;
    let timerId = null;
    let isClosed = false;

    function scheduleEvent() {
        if (timerId === null && !isClosed) {
            timerId = setTimeout(runEvent, intervalMs - (Math.abs(Date.now() - connectedAtMs) % intervalMs));
        }
    }

    /** Moves one event's packets, and appends the callback of each completed fragment to `callbacks`. */
    function transmitPackets(queue, callbacks) {
        let freePacketCount = parameters.packetsPerEvent;
        while (queue.length > 0 && queue[0].packetCount <= freePacketCount) {
            const fragment = queue.shift();
            freePacketCount -= fragment.packetCount;
            callbacks.push(fragment.onDelivery);
        }
        if (queue.length > 0) {
            queue[0].packetCount -= freePacketCount;
        }
    }

    function runEvent() {
        timerId = null;
        // The callbacks run last, so whatever they queue waits for the next event.
        const callbacks = nextEventCallbacks.splice(0);
        transmitPackets(downlinkQueue, callbacks);
        transmitPackets(uplinkQueue, callbacks);
        if (uplinkQueue.length > 0 || downlinkQueue.length > 0) {
            scheduleEvent();
        }
        for (let index = 0; index < callbacks.length && !isClosed; index += 1) {
            callbacks[index]();
        }
    }

    function queueFragment(queue, fragmentLength, onDelivery) {
        queue.push({ packetCount: countFragmentPackets(parameters, fragmentLength), onDelivery });
        scheduleEvent();
    }

    return {
        sendToDevice: (fragmentLength, onDelivery) => queueFragment(uplinkQueue, fragmentLength, onDelivery),
        sendToPhone: (fragmentLength, onDelivery) => queueFragment(downlinkQueue, fragmentLength, onDelivery),
        runAtNextEvent(callback) {
            nextEventCallbacks.push(callback);
            scheduleEvent();
        },
        setHighPriority(isHigh) {
            intervalMs = isHigh ? parameters.fastIntervalMs : parameters.intervalMs;
        },
        close() {
            isClosed = true;
            clearTimeout(timerId);
        },
    };
}
