export class FakeFileSystem {
  documentDirectory = '/container-1/documents';
  cacheDirectory = '/container-1/cache';
  filesByPath = new Map();
  writeCount = 0;

  /** `sendRequest` answers downloads. */
  constructor(sendRequest) {
    this.sendRequest = sendRequest;
  }

  writeFile(path, content, byteCount = content.length) {
    this.writeCount += 1;
    this.filesByPath.set(path, {
      content,
      byteCount,
      modifiedAtMs: this.writeCount,
    });
  }

  readFile(path) {
    if (!this.filesByPath.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return this.filesByPath.get(path).content;
  }

  listPaths(fragment = '') {
    return [...this.filesByPath.keys()].filter(path => path.includes(fragment));
  }

  /** iOS moves the app's container on each update. */
  moveContainer() {
    const renamePath = path => path.replace('/container-1/', '/container-2/');
    this.documentDirectory = renamePath(this.documentDirectory);
    this.cacheDirectory = renamePath(this.cacheDirectory);
    this.filesByPath = new Map(
      [...this.filesByPath].map(([path, file]) => [renamePath(path), file]),
    );
  }

  async exists(path) {
    return this.filesByPath.has(path);
  }

  async getUri(path) {
    return `file://${path}`;
  }

  async listFiles(directory) {
    return [...this.filesByPath]
      .map(([path, file]) => ({ ...file, path, name: path.split('/').pop() }))
      .filter(({ path, name }) => path === `${directory}/${name}`);
  }

  async copyFile(sourcePath, targetPath) {
    this.writeFile(targetPath, this.readFile(sourcePath));
  }

  async moveFile(sourcePath, targetPath) {
    await this.copyFile(sourcePath, targetPath);
    this.filesByPath.delete(sourcePath);
  }

  async removePath(removedPath) {
    this.listPaths()
      .filter(path => `${path}/`.startsWith(`${removedPath}/`))
      .forEach(path => this.filesByPath.delete(path));
  }

  async appendToForm(form, field, { path }) {
    form.append(field, this.readFile(path));
  }

  async downloadFile({ url, headers, path }) {
    const { status, data } = await this.sendRequest({
      method: 'GET',
      url,
      headers,
    });
    if (status === 200) {
      this.writeFile(path, data);
    }
    return status;
  }
}
