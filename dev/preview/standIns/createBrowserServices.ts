import type { DeviceServices } from '../../../src/services/types';
import { files, readFile, writeTemporaryFile } from './files';
import { chooseFiles } from './fileChooser';
import { imagePicker, permissions } from './imagePicker';
import { storage } from './storage';
import { viewCapture } from './viewCapture';

const SECRET_KEY = 'keychain';

export function createBrowserServices(): DeviceServices {
  return {
    storage,
    files,
    imagePicker,
    viewCapture,
    keychain: {
      readSecret: async () => localStorage.getItem(SECRET_KEY),
      writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
      removeSecret: async () => localStorage.removeItem(SECRET_KEY),
    },
    documentPicker: {
      async pickSpreadsheet() {
        const [file] = await chooseFiles('.csv,.xlsx', false);
        return file
          ? {
              path: await writeTemporaryFile(file),
              name: file.name,
              mimeType: file.type,
            }
          : null;
      },
    },
    permissions,
    network: {
      subscribe(listener) {
        const controller = new AbortController();
        const options = { signal: controller.signal };
        window.addEventListener('online', () => listener(true), options);
        window.addEventListener('offline', () => listener(false), options);
        return () => controller.abort();
      },
    },
    shareSheet: {
      async shareFile({ path, name }) {
        const href = URL.createObjectURL(await readFile(path));
        Object.assign(document.createElement('a'), {
          href,
          download: name,
        }).click();
      },
      shareText: text => navigator.clipboard.writeText(text),
    },
    clipboard: { writeText: text => navigator.clipboard.writeText(text) },
    locale: {
      getLanguageCode: () => new Intl.Locale(navigator.language).language,
      getCurrencyCode: () => null,
    },
  };
}
