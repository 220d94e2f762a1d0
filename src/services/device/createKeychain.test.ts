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

/** Each installation has empty storage, while `library` keeps its items. */
function installApp(library = createFakeLibrary()) {
  const storedEntries = {};
  return createKeychain(library, {
    getMany: async () => storedEntries,
    async setMany(entries) {
      Object.assign(storedEntries, entries);
    },
  });
}

it('reads the secret that was written', async () => {
  const keychain = installApp();

  await keychain.writeSecret('token');

  expect(await keychain.readSecret()).toBe('token');
});

it('reads null after the secret is removed', async () => {
  const keychain = installApp();
  await keychain.writeSecret('token');

  await keychain.removeSecret();

  expect(await keychain.readSecret()).toBeNull();
});

it('erases a secret that survived a reinstall', async () => {
  const library = createFakeLibrary();
  await installApp(library).writeSecret('token');

  const secret = await installApp(library).readSecret();

  expect(secret).toBeNull();
  expect(await library.getGenericPassword()).toBe(false);
});

it('stores the secret on this device only, without biometrics', async () => {
  const library = createFakeLibrary();

  await installApp(library).writeSecret('token');

  expect(library.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'com.exergo.app.session',
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

it('rejects when the library reports that it stored nothing', async () => {
  const keychain = installApp({
    ...createFakeLibrary(),
    setGenericPassword: async () => false,
  });

  await expect(keychain.writeSecret('token')).rejects.toThrow('did not store');
});
