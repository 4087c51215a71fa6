import vectors from '../../test/fixtures/protocol-vectors.json';
import { decodeHex, encodeHex } from './bytes';
import { calculateProof, isProofValid, PROOF_DIRECTION } from './proof';

const { phoneNonceHex, phoneProofHex, deviceProofHex } = vectors.authenticate.values;
const CHALLENGE = {
    deviceKey: decodeHex(vectors.provision.values.deviceKeyHex),
    serial: vectors.info.values.serial,
    deviceNonce: decodeHex(vectors.info.values.deviceNonceHex),
    phoneNonce: decodeHex(phoneNonceHex),
};

test("calculates the vector's phone proof", () => {
    expect(encodeHex(calculateProof(PROOF_DIRECTION.PHONE, CHALLENGE))).toBe(phoneProofHex);
});

test("accepts the vector's device proof", () => {
    expect(isProofValid(decodeHex(deviceProofHex), PROOF_DIRECTION.DEVICE, CHALLENGE)).toBe(true);
});

test.each([
    ["the phone's own proof", phoneProofHex],
    ['a truncated proof', deviceProofHex.slice(0, -2)],
    ['an extended proof', `${deviceProofHex}00`],
])('rejects %s as the device proof', (_description, proofHex) => {
    expect(isProofValid(decodeHex(proofHex), PROOF_DIRECTION.DEVICE, CHALLENGE)).toBe(false);
});
