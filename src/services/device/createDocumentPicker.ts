import type * as ReactNativeDocuments from '@react-native-documents/picker';

import type { DocumentPicker, FileSystem } from '../types';
import { toFilePath } from './fileUri';
import { getExchangeDirectory } from './temporaryFiles';

export type DocumentPickerLibrary = Pick<
  typeof ReactNativeDocuments,
  'errorCodes' | 'isErrorWithCode' | 'keepLocalCopy' | 'pick' | 'types'
>;

const LOCAL_COPY_NAME = 'spreadsheet';

export function createDocumentPicker(
  library: DocumentPickerLibrary,
  files: FileSystem,
): DocumentPicker {
  async function pickDocument() {
    // Some Android providers label a CSV file as plain text or as XLS.
    const { csv, plainText, xls, xlsx } = library.types;
    try {
      const [pickedFile] = await library.pick({
        type: [csv, plainText, xls, xlsx].flat(),
      });
      return pickedFile;
    } catch (error) {
      if (
        library.isErrorWithCode(error) &&
        error.code === library.errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  }

  return {
    async pickSpreadsheet() {
      const pickedFile = await pickDocument();
      if (!pickedFile) {
        return null;
      }
      // The picked URI is a `content://` grant on Android and short-lived on iOS.
      const [copy] = await library.keepLocalCopy({
        files: [{ uri: pickedFile.uri, fileName: LOCAL_COPY_NAME }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      const path = `${getExchangeDirectory(files)}/${LOCAL_COPY_NAME}-${Date.now()}`;
      await files.moveFile(toFilePath(copy.localUri), path);
      return {
        path,
        name: pickedFile.name ?? LOCAL_COPY_NAME,
        mimeType: pickedFile.type ?? 'application/octet-stream',
      };
    },
  };
}
