import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';

import type { DownloadRequest, FileSystem } from '../types';
import { toFileUri } from './fileUri';
import { type DownloadLibrary, runDownload } from './runDownload';

export type FileSystemLibrary = DownloadLibrary &
  Pick<
    typeof ReactNativeFs,
    | 'CachesDirectoryPath'
    | 'DocumentDirectoryPath'
    | 'copyFile'
    | 'exists'
    | 'mkdir'
    | 'moveFile'
    | 'readDir'
    | 'unlink'
  >;

export function createFileSystem(library: FileSystemLibrary): FileSystem {
  let downloadCount = 0;

  async function assertExists(path: string) {
    if (!(await library.exists(path))) {
      throw new Error(`No file exists at path ${path}.`);
    }
  }

  async function removePath(path: string) {
    try {
      await library.unlink(path);
    } catch (error) {
      // `unlink` rejects for an absent path, with a different code per platform.
      if (await library.exists(path)) {
        throw error;
      }
    }
  }

  function createParentDirectory(path: string) {
    return library.mkdir(path.slice(0, path.lastIndexOf('/')));
  }

  /** iOS overwrites nothing. The target is kept when the source is absent. */
  async function prepareTarget(sourcePath: string, targetPath: string) {
    await assertExists(sourcePath);
    await createParentDirectory(targetPath);
    await removePath(targetPath);
  }

  async function moveFile(sourcePath: string, targetPath: string) {
    await prepareTarget(sourcePath, targetPath);
    await library.moveFile(sourcePath, targetPath);
  }

  async function downloadFile(request: DownloadRequest) {
    // Android streams into its destination, where a truncated file would be
    // mistaken for a complete one.
    downloadCount += 1;
    const partialPath = `${request.path}.${downloadCount}.part`;
    await createParentDirectory(partialPath);
    try {
      const { statusCode, bytesWritten } = await runDownload(library, {
        ...request,
        path: partialPath,
      });
      if (statusCode !== 200) {
        return statusCode;
      }
      if (bytesWritten === 0) {
        throw new Error(`Download of ${request.url} wrote 0 bytes.`);
      }
      await moveFile(partialPath, request.path);
      return statusCode;
    } finally {
      await removePath(partialPath);
    }
  }

  return {
    documentDirectory: library.DocumentDirectoryPath,
    cacheDirectory: library.CachesDirectoryPath,
    exists: path => library.exists(path),
    getUri: async path => toFileUri(path),
    moveFile,
    removePath,
    downloadFile,

    async listFiles(directory) {
      if (!(await library.exists(directory))) {
        return [];
      }
      const entries = await library.readDir(directory);
      return entries
        .filter(entry => entry.isFile())
        .map(({ path, name, size, mtime }) => ({
          path,
          name,
          byteCount: size,
          modifiedAtMs: mtime?.getTime() ?? 0,
        }));
    },

    async copyFile(sourcePath, targetPath) {
      await prepareTarget(sourcePath, targetPath);
      await library.copyFile(sourcePath, targetPath);
    },

    async appendToForm(form, field, file) {
      // Android reports a missing file as a network error, which would be retried.
      await assertExists(file.path);
      form.append(field, {
        uri: toFileUri(file.path),
        name: file.name,
        type: file.mimeType,
      });
    },
  };
}
