import { Platform } from 'react-native';
import type * as ReactNativePermissions from 'react-native-permissions';

import type { Permissions } from '../types';

export type PermissionsLibrary = Pick<
  typeof ReactNativePermissions,
  'PERMISSIONS' | 'openSettings' | 'request'
>;

export function createPermissions(library: PermissionsLibrary): Permissions {
  return {
    async requestCamera() {
      const { ANDROID, IOS } = library.PERMISSIONS;
      const status = await library.request(
        Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA,
      );
      return status === 'granted';
    },
    openSettings: () => library.openSettings('application'),
  };
}
