import { Platform } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';

import {
  createPermissions,
  type PermissionsLibrary,
} from './createPermissions';

function createFakeLibrary(status: PermissionStatus): PermissionsLibrary {
  return {
    PERMISSIONS: {
      ANDROID: { CAMERA: 'android.permission.CAMERA' },
      IOS: { CAMERA: 'ios.permission.CAMERA' },
    } as PermissionsLibrary['PERMISSIONS'],
    request: jest.fn(async () => status),
    openSettings: jest.fn(),
  };
}

it("requests the current platform's camera permission", async () => {
  const library = createFakeLibrary('granted');

  await createPermissions(library).requestCamera();

  expect(library.request).toHaveBeenCalledWith(
    `${Platform.OS}.permission.CAMERA`,
  );
});

it('allows the camera when the permission is granted', async () => {
  const permissions = createPermissions(createFakeLibrary('granted'));

  expect(await permissions.requestCamera()).toBe(true);
});

it.each(['denied', 'blocked', 'unavailable'] as const)(
  'disallows the camera when the permission is %s',
  async status => {
    const permissions = createPermissions(createFakeLibrary(status));

    expect(await permissions.requestCamera()).toBe(false);
  },
);

it("opens the app's page in the system settings", async () => {
  const library = createFakeLibrary('blocked');

  await createPermissions(library).openSettings();

  expect(library.openSettings).toHaveBeenCalledWith('application');
});
