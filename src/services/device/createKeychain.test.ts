import { createKeychain, type KeychainLibrary } from './createKeychain';

const { ACCESSIBLE, STORAGE_TYPE } = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
} as KeychainLibrary;

function createFakeLibrary(): KeychainLibrary {
  const result = { service: 'service', storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
  let credentials: { username: string; password: string } | false = false;
  return {
    ACCESSIBLE,
    STORAGE_TYPE,
    getGenericPassword: async () =>
      credentials && { ...result, ...credentials },
    setGenericPassword: jest.fn(async (username, password) => {
      credentials = { username, password };
      return result;
    }),
    async resetGenericPassword() {
      credentials = false;
      return true;
    },
  };
}

it('reads the secret that was written', async () => {
  const keychain = createKeychain(createFakeLibrary());

  await keychain.writeSecret('token');

  expect(await keychain.readSecret()).toBe('token');
});

it('reads null after the secret is removed', async () => {
  const keychain = createKeychain(createFakeLibrary());
  await keychain.writeSecret('token');

  await keychain.removeSecret();

  expect(await keychain.readSecret()).toBeNull();
});

it('stores the secret on this device only, without biometrics', async () => {
  const library = createFakeLibrary();

  await createKeychain(library).writeSecret('token');

  expect(library.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'com.exergo.app.session',
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

it('rejects when the library reports that it stored nothing', async () => {
  const keychain = createKeychain({
    ...createFakeLibrary(),
    setGenericPassword: async () => false,
  });

  await expect(keychain.writeSecret('token')).rejects.toThrow('did not store');
});

it('reads null when the keystore cannot decrypt the secret', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const keychain = createKeychain({
    ...createFakeLibrary(),
    getGenericPassword: () =>
      Promise.reject({ code: 'E_STORAGE_ACCESS_ERROR' }),
  });

  expect(await keychain.readSecret()).toBeNull();
});
