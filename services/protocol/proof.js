import { HmacSHA256, WordArray } from 'crypto-es';

import { concatBytes, decodeHex, encodeAscii } from './bytes';

export const SERIAL_LENGTH = 12;
export const NONCE_LENGTH = 16;
export const PROOF_DIRECTION = { PHONE: 1, DEVICE: 2 };

/** @typedef {{ deviceKey: Uint8Array, serial: string, deviceNonce: Uint8Array, phoneNonce: Uint8Array }} Challenge */

/**
 * @param {number} direction A `PROOF_DIRECTION`: the side that proves that it holds the key.
 * @param {Challenge} challenge
 */
export function calculateProof(direction, { deviceKey, serial, deviceNonce, phoneNonce }) {
    const message = concatBytes([[direction], encodeAscii(serial, SERIAL_LENGTH), deviceNonce, phoneNonce]);
    return decodeHex(HmacSHA256(new WordArray(message), new WordArray(deviceKey)).toString());
}

/** Compares every byte, so that the duration does not reveal where `proof` differs. */
export function isProofValid(proof, direction, challenge) {
    const expectedProof = calculateProof(direction, challenge);
    const differingBits = expectedProof.reduce((bits, byte, index) => bits | (byte ^ proof[index]), 0);
    return proof.length === expectedProof.length && differingBits === 0;
}
