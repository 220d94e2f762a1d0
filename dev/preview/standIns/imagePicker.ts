import type {
  ImagePicker,
  Permissions,
  PhotoPickResult,
} from '../../../src/services/types';
import { PICKER_PHOTO_FILES } from '../../demo/pickerPhotos';
import { chooseFiles } from './fileChooser';
import { writeTemporaryFile } from './files';

/** Offers the demo photos, which the preview serves at its root, or any file. */
function chooseImages(limit: number) {
  return new Promise<Blob[]>(resolve => {
    const dialog = Object.assign(document.createElement('dialog'), {
      className: 'photo-picker',
    });

    function addButton(
      content: Node | string,
      getImages: () => Promise<Blob[]>,
    ) {
      const button = dialog.appendChild(document.createElement('button'));
      button.append(content);
      button.onclick = () => {
        resolve(getImages());
        dialog.remove();
      };
    }

    for (const name of PICKER_PHOTO_FILES) {
      const image = Object.assign(new Image(), { src: `/${name}`, alt: name });
      addButton(image, async () => [await (await fetch(image.src)).blob()]);
    }
    addButton('Choose from disk', () => chooseFiles('image/*', limit > 1));
    addButton('Cancel', async () => []);
    dialog.onclose = () => {
      resolve([]);
      dialog.remove();
    };
    document.body.append(dialog);
    dialog.showModal();
  });
}

async function storeImage(blob: Blob) {
  const { width, height } = await createImageBitmap(blob);
  return { path: await writeTemporaryFile(blob), width, height };
}

async function pickPhotos(limit: number): Promise<PhotoPickResult> {
  try {
    const images = (await chooseImages(limit)).slice(0, limit);
    const photos = await Promise.all(images.map(storeImage));
    return photos.length > 0
      ? { status: 'picked', photos }
      : { status: 'cancelled' };
  } catch {
    return { status: 'failed' };
  }
}

/** Set this localStorage key to "denied" to see the permission explanation. */
const CAMERA_PERMISSION_KEY = 'cameraPermission';

export const permissions: Permissions = {
  requestCamera: async () =>
    localStorage.getItem(CAMERA_PERMISSION_KEY) !== 'denied',
  openSettings: async () => localStorage.removeItem(CAMERA_PERMISSION_KEY),
};

export const imagePicker: ImagePicker = {
  pickPhotos,
  takePhoto: async () =>
    (await permissions.requestCamera()) ? pickPhotos(1) : { status: 'denied' },
};
