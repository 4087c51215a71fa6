import { createFakeSecureStore } from '../../test/fakes/fakeSecureStore';
import { createDeviceKeyStore } from './deviceKeyStore';

const KEY = Uint8Array.from({ length: 32 }, (_, index) => index * 8);

test('reads a key that another instance wrote', async () => {
    const secureStore = createFakeSecureStore();
    await createDeviceKeyStore(secureStore).writeKey('CP-240117', KEY);

    await expect(createDeviceKeyStore(secureStore).readKey('CP-240117')).resolves.toEqual(KEY);
});

test('returns null for a deleted key', async () => {
    const keyStore = createDeviceKeyStore(createFakeSecureStore());
    await keyStore.writeKey('CP-240117', KEY);

    await keyStore.deleteKey('CP-240117');

    await expect(keyStore.readKey('CP-240117')).resolves.toBeNull();
});

test("returns null for another device's serial", async () => {
    const keyStore = createDeviceKeyStore(createFakeSecureStore());

    await keyStore.writeKey('CP-240117', KEY);

    await expect(keyStore.readKey('CP-230377')).resolves.toBeNull();
});
