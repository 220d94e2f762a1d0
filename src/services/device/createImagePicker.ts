import type * as ReactNativeImagePicker from 'react-native-image-picker';

import type { ImagePicker, Permissions, PhotoPickResult } from '../types';
import { toFilePath } from './fileUri';

type ImagePickerLibrary = Pick<
  typeof ReactNativeImagePicker,
  'launchCamera' | 'launchImageLibrary'
>;

const MAX_EDGE_PIXELS = 4000;

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  // A quality below 1 makes iOS convert HEIC to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
} as const;

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

function toPickResult(
  {
    didCancel,
    errorCode,
    assets = [],
  }: ReactNativeImagePicker.ImagePickerResponse,
  limit: number,
): PhotoPickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: STATUS_BY_ERROR_CODE[errorCode] };
  }
  // iOS reports an unreadable file as an asset of width 0, and older Android
  // pickers ignore `selectionLimit`.
  const photos = assets
    .flatMap(({ uri, width, height }) =>
      uri && width && height ? [{ path: toFilePath(uri), width, height }] : [],
    )
    .slice(0, limit);
  return photos.length > 0
    ? { status: 'picked', photos }
    : { status: 'failed' };
}

export function createImagePicker(
  library: ImagePickerLibrary,
  permissions: Pick<Permissions, 'requestCamera'>,
): ImagePicker {
  return {
    async takePhoto() {
      // The library reports a denial as `others` on Android, and not at all on iOS.
      if (!(await permissions.requestCamera())) {
        return { status: 'denied' };
      }
      return toPickResult(await library.launchCamera(PHOTO_OPTIONS), 1);
    },

    async pickPhotos(limit) {
      // The library treats a `selectionLimit` of 0 as unlimited.
      if (limit < 1) {
        return { status: 'cancelled' };
      }
      const response = await library.launchImageLibrary({
        ...PHOTO_OPTIONS,
        selectionLimit: limit,
      });
      return toPickResult(response, limit);
    },
  };
}
