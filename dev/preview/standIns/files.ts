import * as idb from 'idb-keyval';
import type { FileSystem } from '../../../src/services/types';

const store = idb.createStore('exergo-files', 'files');
const urisByPath = new Map<string, string>();

export async function readFile(path: string) {
  const file = await idb.get<File>(path, store);
  if (!file) {
    throw new Error(`No file at path ${path}`);
  }
  return file;
}

async function writeFile(path: string, blob: Blob) {
  urisByPath.delete(path);
  const file = new File([await blob.arrayBuffer()], path, { type: blob.type });
  await idb.set(path, file, store);
}

export async function writeTemporaryFile(blob: Blob) {
  const path = `/temporary/${crypto.randomUUID()}`;
  await writeFile(path, blob);
  return path;
}

function listDescendants(directory: string) {
  const range = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
  return store('readonly', async objectStore =>
    (await idb.promisifyRequest(objectStore.getAllKeys(range))).map(String),
  );
}

/** A file system in IndexedDB, keyed by path. */
export const files: FileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  exists: async path => (await idb.get(path, store)) !== undefined,
  async getUri(path) {
    const uri =
      urisByPath.get(path) ?? URL.createObjectURL(await readFile(path));
    urisByPath.set(path, uri);
    return uri;
  },
  async listFiles(directory) {
    const paths = await listDescendants(directory);
    const storedFiles = await idb.getMany<File | undefined>(paths, store);
    return paths.flatMap((path, index) => {
      const name = path.slice(directory.length + 1);
      const file = storedFiles[index];
      return file && !name.includes('/')
        ? { path, name, byteCount: file.size, modifiedAtMs: file.lastModified }
        : [];
    });
  },
  copyFile: async (sourcePath, targetPath) =>
    writeFile(targetPath, await readFile(sourcePath)),
  async moveFile(sourcePath, targetPath) {
    await files.copyFile(sourcePath, targetPath);
    await idb.del(sourcePath, store);
  },
  removePath: async path =>
    idb.delMany([path, ...(await listDescendants(path))], store),
  appendToForm: async (form, field, { path, name }) =>
    form.append(field, await readFile(path), name),
  async downloadFile({ url, headers, path, onProgress }) {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (response.status === 200) {
      await writeFile(path, await response.blob());
      onProgress?.(1);
    }
    return response.status;
  },
};
