import type { FileSystemLibrary } from '../../src/services/device/createFileSystem';

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * An in-memory react-native-fs with the native restrictions: a write needs its
 * directory and overwrites nothing, and an absent path is an error.
 */
export function createFakeFsLibrary(initialFiles: Record<string, string> = {}) {
  const contents = new Map(Object.entries(initialFiles));
  const directories = new Set<string>();

  function addDirectory(path: string) {
    if (path !== '') {
      directories.add(path);
      addDirectory(getParentPath(path));
    }
  }

  const listPaths = () => [...contents.keys(), ...directories];

  function assertExists(path: string) {
    if (!listPaths().includes(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  function writeFile(path: string, content: string) {
    assertExists(getParentPath(path));
    if (contents.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    contents.set(path, content);
  }

  async function copyFile(sourcePath: string, targetPath: string) {
    assertExists(sourcePath);
    writeFile(targetPath, contents.get(sourcePath) ?? '');
  }

  const library: FileSystemLibrary = {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    exists: async path => listPaths().includes(path),
    mkdir: async path => addDirectory(path),
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      contents.delete(sourcePath);
    },
    async unlink(removedPath) {
      assertExists(removedPath);
      for (const path of listPaths()) {
        if (`${path}/`.startsWith(`${removedPath}/`)) {
          contents.delete(path);
          directories.delete(path);
        }
      }
    },
    async readDir(directory) {
      assertExists(directory);
      return listPaths()
        .filter(path => getParentPath(path) === directory)
        .map(path => ({
          path,
          name: path.slice(directory.length + 1),
          size: contents.get(path)?.length ?? 0,
          ctime: null,
          mtime: new Date(1000),
          isFile: () => contents.has(path),
          isDirectory: () => directories.has(path),
        }));
    },
  };

  Object.keys(initialFiles).map(getParentPath).forEach(addDirectory);
  return { library, writeFile, getFiles: () => Object.fromEntries(contents) };
}
