import type { ImagePickerResponse } from 'react-native-image-picker';

import { createImagePicker } from './createImagePicker';

const ASSET = { uri: 'file:///tmp/a%201.jpg', width: 4000, height: 3000 };
const ONE_PHOTO = {
  status: 'picked',
  photos: [{ path: '/tmp/a 1.jpg', width: 4000, height: 3000 }],
};

function setUpPicker(
  response: ImagePickerResponse,
  { isCameraAllowed = true } = {},
) {
  const library = {
    launchCamera: jest.fn(async () => response),
    launchImageLibrary: jest.fn(async () => response),
  };
  const picker = createImagePicker(library, {
    requestCamera: async () => isCameraAllowed,
  });
  return { library, picker };
}

it('returns a camera photo as a bare path with its size', async () => {
  const { picker } = setUpPicker({ assets: [ASSET] });

  expect(await picker.takePhoto()).toEqual(ONE_PHOTO);
});

it('reports a denied permission without opening the camera', async () => {
  const { library, picker } = setUpPicker({}, { isCameraAllowed: false });

  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
  expect(library.launchCamera).not.toHaveBeenCalled();
});

it('opens the gallery without the camera permission', async () => {
  const { picker } = setUpPicker(
    { assets: [ASSET] },
    { isCameraAllowed: false },
  );

  expect(await picker.pickPhotos(8)).toEqual(ONE_PHOTO);
});

it('requests compatible photos of at most 4000 px', async () => {
  const { library, picker } = setUpPicker({ assets: [ASSET] });

  await picker.pickPhotos(3);

  expect(library.launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 4000,
    maxHeight: 4000,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    selectionLimit: 3,
  });
});

it('reports a cancellation', async () => {
  const { picker } = setUpPicker({ didCancel: true });

  expect(await picker.pickPhotos(8)).toEqual({ status: 'cancelled' });
});

it.each([
  ['camera_unavailable', 'unavailable'],
  ['permission', 'denied'],
  ['others', 'failed'],
] as const)('reports error code %s as %s', async (errorCode, status) => {
  const { picker } = setUpPicker({ errorCode });

  expect(await picker.takePhoto()).toEqual({ status });
});

it('omits an asset that failed to load', async () => {
  const { picker } = setUpPicker({ assets: [{ ...ASSET, width: 0 }, ASSET] });

  expect(await picker.pickPhotos(8)).toEqual(ONE_PHOTO);
});

it('reports a failure when no asset loaded', async () => {
  const { picker } = setUpPicker({ assets: [{ ...ASSET, width: 0 }] });

  expect(await picker.pickPhotos(8)).toEqual({ status: 'failed' });
});

it('truncates a selection that exceeds the limit', async () => {
  const { picker } = setUpPicker({ assets: [ASSET, ASSET] });

  expect(await picker.pickPhotos(1)).toEqual(ONE_PHOTO);
});

it('does not open the gallery with a limit of 0', async () => {
  const { library, picker } = setUpPicker({ assets: [ASSET] });

  await picker.pickPhotos(0);

  expect(library.launchImageLibrary).not.toHaveBeenCalled();
});
