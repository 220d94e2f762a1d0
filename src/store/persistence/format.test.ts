import { FakePhone } from '../../../test/fakes/FakePhone';
import { entries, userId } from '../../../test/storageFormat1.json';
import { SyncClient } from '../../../test/SyncClient';

// The fixture is frozen: a schema change that breaks this needs a migration.
it('opens every kind of record of format version 1', async () => {
  const phone = new FakePhone();
  phone.secret = JSON.stringify({ userId, accessToken: '', refreshToken: '' });
  phone.storage.entries = new Map(
    Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const client = await SyncClient.launchApp(phone);

  expect(client.store.getState()).toMatchObject({
    settings: { appearance: 'dark' },
    session: { unsentProfile: { watermarkText: 'Coll-X' } },
    cart: { lines: [{ quantity: 1 }] },
    collection: {
      serverPieces: { newestFirst: [{ pricePaid: '4.50' }] },
      queue: ['update', 'removePhoto', 'addPhoto', 'create', 'delete'].map(
        kind => ({ edit: { kind } }),
      ),
      rejections: [{ reason: 'piece_deleted' }],
      checkpoint: { cursor: '1.3' },
      restoredDraft: { values: { acquiredAt: '03/02/2025' } },
    },
  });
});
