import { buildPhoto } from '../../test/factories';
import { createSyncedClient } from '../../test/SyncClient';
import { MAX_CACHE_BYTE_COUNT } from './PhotoStore';

it('downloads a photo once', async () => {
  const { client, server } = await createSyncedClient();
  const photo = buildPhoto();

  await client.photoStore.fetchPhoto(photo, 'medium', 'own');
  await client.photoStore.fetchPhoto(photo, 'medium', 'own');

  expect(server.listRequests('GET /photos')).toHaveLength(1);
});

it('refreshes the token when a download resolves with 401', async () => {
  const { client, server, phone } = await createSyncedClient();
  server.expireAccessTokens();

  const path = await client.photoStore.fetchPhoto(buildPhoto(), 'full', 'own');

  expect(phone.files.readFile(path)).toBe('full');
});

it('evicts the oldest cached file, and neither an own thumbnail nor an unsent photo', async () => {
  const { client, phone } = await createSyncedClient();
  const { photoStore } = client;
  const unsentPath = photoStore.getUnsentPath((await client.takePhoto()).id);
  const thumbnailPath = await photoStore.fetchPhoto(
    buildPhoto(),
    'thumb',
    'own',
  );
  const oldPath = await photoStore.fetchPhoto(buildPhoto(), 'full', 'own');
  const newPath = await photoStore.fetchPhoto(buildPhoto(), 'full', 'shop');
  [unsentPath, thumbnailPath, oldPath, newPath].forEach(path =>
    phone.files.writeFile(path, '', MAX_CACHE_BYTE_COUNT),
  );

  await photoStore.trimCache();

  expect(phone.files.listPaths()).toEqual([unsentPath, thumbnailPath, newPath]);
});
