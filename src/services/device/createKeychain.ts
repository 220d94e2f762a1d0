import type * as ReactNativeKeychain from 'react-native-keychain';

import type { Keychain } from '../types';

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

export function createKeychain(library: KeychainLibrary): Keychain {
  return {
    async readSecret() {
      try {
        const credentials = await library.getGenericPassword({
          service: SERVICE,
        });
        return credentials ? credentials.password : null;
      } catch (error) {
        // An item that the Android keystore cannot decrypt would fail every
        // launch. Signing in again replaces it.
        console.warn('getGenericPassword failed.', error);
        return null;
      }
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
    },

    async removeSecret() {
      await library.resetGenericPassword({ service: SERVICE });
    },
  };
}
