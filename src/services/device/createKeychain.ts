import type * as ReactNativeKeychain from 'react-native-keychain';

import type { Keychain, KeyValueStorage } from '../types';

export type KeychainLibrary = Pick<
  typeof ReactNativeKeychain,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

const SERVICE = 'com.exergo.app.session';
const USERNAME = 'session';
const INSTALL_MARKER_KEY = 'hasWrittenSecret';

/**
 * iOS keeps keychain items after an uninstall but erases `installStorage`, so a
 * secret without the marker belongs to an earlier installation.
 */
export function createKeychain(
  library: KeychainLibrary,
  installStorage: Pick<KeyValueStorage, 'getMany' | 'setMany'>,
): Keychain {
  async function removeSecret() {
    await library.resetGenericPassword({ service: SERVICE });
  }

  return {
    removeSecret,

    async readSecret() {
      const entries = await installStorage.getMany([INSTALL_MARKER_KEY]);
      if (!entries[INSTALL_MARKER_KEY]) {
        await removeSecret();
        return null;
      }
      const credentials = await library.getGenericPassword({
        service: SERVICE,
      });
      return credentials ? credentials.password : null;
    },

    async writeSecret(secret) {
      const result = await library.setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        accessible: library.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // The other Android ciphers prompt for biometrics.
        storage: library.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(
          `The keychain did not store the secret of service ${SERVICE}.`,
        );
      }
      await installStorage.setMany({ [INSTALL_MARKER_KEY]: 'true' });
    },
  };
}
