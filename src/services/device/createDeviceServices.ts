import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import * as ImagePicker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import * as Localize from 'react-native-localize';
import * as Permissions from 'react-native-permissions';
import Share from 'react-native-share';
import * as ViewShot from 'react-native-view-shot';

import type { DeviceServices } from '../types';
import { createDeviceLocale } from './createDeviceLocale';
import { createDocumentPicker } from './createDocumentPicker';
import { createFileSystem } from './createFileSystem';
import { createImagePicker } from './createImagePicker';
import { createKeychain } from './createKeychain';
import { createNetworkStatus } from './createNetworkStatus';
import { createPermissions } from './createPermissions';
import { createShareSheet } from './createShareSheet';
import { createViewCapture } from './createViewCapture';
import { removeTemporaryFiles } from './temporaryFiles';

/** Binds each adapter to its native library. Call it once, at launch. */
export function createDeviceServices(apiUrl: string): DeviceServices {
  const files = createFileSystem(ReactNativeFs);
  const permissions = createPermissions(Permissions);

  removeTemporaryFiles(files).catch(error =>
    console.warn('removeTemporaryFiles failed.', error),
  );

  return {
    keychain: createKeychain(Keychain),
    storage: createAsyncStorage('exergo'),
    files,
    imagePicker: createImagePicker(ImagePicker, permissions),
    documentPicker: createDocumentPicker(DocumentPicker, files),
    permissions,
    network: createNetworkStatus(NetInfo, apiUrl),
    shareSheet: createShareSheet(Share, files),
    viewCapture: createViewCapture(ViewShot),
    clipboard: { writeText: text => Clipboard.setString(text) },
    locale: createDeviceLocale(Localize),
  };
}
