import type ReactNativeShare from 'react-native-share';

import type { FileSystem, ShareSheet } from '../types';
import { toFileUri } from './fileUri';
import { getExchangeDirectory } from './temporaryFiles';

type ShareLibrary = Pick<typeof ReactNativeShare, 'open'>;

const RESERVED_NAME_CHARACTERS = /[/\\:*?"<>|]/g;

export function createShareSheet(
  library: ShareLibrary,
  files: FileSystem,
): ShareSheet {
  return {
    async shareFile(file) {
      // The library's Android FileProvider serves the internal cache, but not
      // the document directory or the external cache that view-shot may use.
      const name = file.name.replace(RESERVED_NAME_CHARACTERS, '-');
      const path = `${getExchangeDirectory(files)}/${name}`;
      await files.copyFile(file.path, path);
      await library.open({
        url: toFileUri(path),
        type: file.mimeType,
        failOnCancel: false,
      });
    },

    async shareText(text) {
      await library.open({ message: text, failOnCancel: false });
    },
  };
}
