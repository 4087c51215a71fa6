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

test('gives each serial its own valid item key', async () => {
    const secureStore = createFakeSecureStore();
    const serials = ['CP/1', 'CP 1', 'CP_1', 'CP.1', 'CP_002f1', 'ÇP#1'];

    await Promise.all(serials.map((serial) => createDeviceKeyStore(secureStore).writeKey(serial, KEY)));

    expect([...secureStore.entries.keys()]).toEqual(serials.map(() => expect.stringMatching(/^[\w.-]+$/)));
});
