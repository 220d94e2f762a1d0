import { createFakeFsLibrary } from '../../../test/fakes/createFakeFsLibrary';
import { createFileSystem } from './createFileSystem';

function setUpFileSystem(initialFiles: Record<string, string> = {}) {
  const fake = createFakeFsLibrary(initialFiles);
  return { ...fake, files: createFileSystem(fake.library) };
}

const PHOTO = {
  path: '/documents/a.jpg',
  name: 'a.jpg',
  mimeType: 'image/jpeg',
};

it('creates the parent directory of a moved file', async () => {
  const { files, getFiles } = setUpFileSystem({ '/cache/a': 'new' });

  await files.moveFile('/cache/a', '/documents/user/photos/a');

  expect(getFiles()).toEqual({ '/documents/user/photos/a': 'new' });
});

it('replaces the target of a move', async () => {
  const { files, getFiles } = setUpFileSystem({
    '/cache/a': 'new',
    '/cache/b': 'old',
  });

  await files.moveFile('/cache/a', '/cache/b');

  expect(getFiles()).toEqual({ '/cache/b': 'new' });
});

it('replaces the target of a copy', async () => {
  const { files, getFiles } = setUpFileSystem({
    '/cache/a': 'new',
    '/cache/b': 'old',
  });

  await files.copyFile('/cache/a', '/cache/b');

  expect(getFiles()).toEqual({ '/cache/a': 'new', '/cache/b': 'new' });
});

it('keeps the target when the source of a move is absent', async () => {
  const { files, getFiles } = setUpFileSystem({ '/cache/b': 'old' });

  await expect(files.moveFile('/cache/a', '/cache/b')).rejects.toThrow(
    '/cache/a',
  );

  expect(getFiles()).toEqual({ '/cache/b': 'old' });
});

it('accepts the removal of an absent path', async () => {
  const { files } = setUpFileSystem();

  await expect(files.removePath('/cache/a')).resolves.toBeUndefined();
});

it('rejects when an existing path cannot be removed', async () => {
  const { files, library } = setUpFileSystem({ '/cache/a': 'private' });
  library.unlink = () => Promise.reject(new Error('EPERM'));

  await expect(files.removePath('/cache/a')).rejects.toThrow('EPERM');
});

it('lists files without subdirectories', async () => {
  const { files } = setUpFileSystem({
    '/cache/a': 'abc',
    '/cache/nested/b': '',
  });

  expect(await files.listFiles('/cache')).toEqual([
    { path: '/cache/a', name: 'a', byteCount: 3, modifiedAtMs: 1000 },
  ]);
});

it('lists no files in an absent directory', async () => {
  const { files } = setUpFileSystem();

  expect(await files.listFiles('/cache/absent')).toEqual([]);
});

it('percent-encodes the URI of a file', async () => {
  const { files } = setUpFileSystem();

  expect(await files.getUri('/cache/KM# 1.jpg')).toBe(
    'file:///cache/KM%23%201.jpg',
  );
});

it('appends a form part with a URI, name and type', async () => {
  const { files } = setUpFileSystem({ [PHOTO.path]: 'jpeg' });
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  await files.appendToForm(form, 'file', PHOTO);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('rejects a form part whose file is absent', async () => {
  const { files } = setUpFileSystem();

  await expect(
    files.appendToForm(new FormData(), 'file', PHOTO),
  ).rejects.toThrow(PHOTO.path);
});
