import { createFakeFsLibrary } from '../../../test/fakes/createFakeFsLibrary';
import { createFileSystem } from './createFileSystem';
import { removeTemporaryFiles } from './temporaryFiles';

it('removes picker copies and exchanged files but no cached photo', async () => {
  const { library, getFiles } = createFakeFsLibrary({
    '/cache/rn_image_picker_lib_temp_1.jpg': 'original',
    '/cache/exchange/collection.csv': 'export',
    '/cache/user/photo.jpg': 'photo',
  });

  await removeTemporaryFiles(createFileSystem(library));

  expect(getFiles()).toEqual({ '/cache/user/photo.jpg': 'photo' });
});
