import { FIRMWARE_CHUNK_LENGTH, MAX_PAGE_RECORD_COUNT } from '../../services/protocol/commands';
import { FRAME_OVERHEAD_LENGTH } from '../../services/protocol/frame';
import { SAMPLE_LENGTH } from '../../services/protocol/sample';

export const ATT_HEADER_LENGTH = 3;
const L2CAP_HEADER_LENGTH = 4;

/**
 * Models of a link, not measurements. `fastIntervalMs` applies at high priority, and `mtu` after the MTU request that
 * a transport makes when it connects.
 */
export const LINK_PROFILES = {
    android: { intervalMs: 45, fastIntervalMs: 15, defaultMtu: 23, mtu: 247, packetBytes: 251, packetsPerEvent: 5 },
    ios: { intervalMs: 30, fastIntervalMs: 30, defaultMtu: 185, mtu: 185, packetBytes: 27, packetsPerEvent: 7 },
    legacy: { intervalMs: 45, fastIntervalMs: 30, defaultMtu: 23, mtu: 23, packetBytes: 27, packetsPerEvent: 4 },
};

/** Returns a profile's parameters. The baseline has the default MTU and priority, and only writes with response. */
export function getLinkParameters(linkProfile, isBaseline) {
    const profile = LINK_PROFILES[linkProfile];
    return isBaseline
        ? {
              ...profile,
              mtu: profile.defaultMtu,
              fastIntervalMs: profile.intervalMs,
              supportsWriteWithoutResponse: false,
          }
        : { ...profile, supportsWriteWithoutResponse: true };
}

export function countFragmentPackets({ packetBytes }, fragmentLength) {
    return Math.ceil((fragmentLength + ATT_HEADER_LENGTH + L2CAP_HEADER_LENGTH) / packetBytes);
}

function countFramePackets(profile, payloadLength) {
    const maxLength = profile.mtu - ATT_HEADER_LENGTH;
    let packetCount = 0;
    for (let length = FRAME_OVERHEAD_LENGTH + payloadLength; length > 0; length -= maxLength) {
        packetCount += countFragmentPackets(profile, Math.min(length, maxLength));
    }
    return packetCount;
}

/**
 * Returns the link capacity for a transfer: the time that the packets of its busier direction need at high priority.
 *
 * @param {keyof LINK_PROFILES} linkProfile
 * @param {{ recordCount?: number, imageLength?: number }} transfer An archive download or a firmware transfer.
 */
export function calculateLinkCapacityMs(linkProfile, { recordCount = 0, imageLength = 0 }) {
    const profile = LINK_PROFILES[linkProfile];
    let requestPacketCount = 0;
    let responsePacketCount = 0;
    function addExchange(requestLength, responseLength) {
        requestPacketCount += countFramePackets(profile, requestLength);
        responsePacketCount += countFramePackets(profile, responseLength);
    }

    for (let offset = 0; offset < recordCount; offset += MAX_PAGE_RECORD_COUNT) {
        addExchange(5, 6 + Math.min(recordCount - offset, MAX_PAGE_RECORD_COUNT) * SAMPLE_LENGTH);
    }
    for (let offset = 0; offset < imageLength; offset += FIRMWARE_CHUNK_LENGTH) {
        addExchange(4 + FIRMWARE_CHUNK_LENGTH, 5);
    }
    const eventCount = Math.ceil(Math.max(requestPacketCount, responsePacketCount) / profile.packetsPerEvent);
    return eventCount * profile.fastIntervalMs;
}
