import { createSyncedClient } from '../../../test/SyncClient';
import { StorageWriteError } from '../persistence/RecordType';

describe('after a restart', () => {
  it('sends a full queue of additions, edits, deletions and photos', async () => {
    const { client, pieces, listServerPieces } = await createSyncedClient({
      pieces: [{}, {}],
    });
    const photo = await client.takePhoto();
    await client.addPiece({ denomination: '1 peso' }, [photo]);
    await client.editPiece(pieces[0].id, { year: 1957 });
    await client.removePiece(pieces[1].id);

    await client.restartApp();
    await client.runSync();

    expect(listServerPieces()).toMatchObject([
      { year: 1957 },
      { denomination: '1 peso', photos: [{ id: photo.id }] },
    ]);
  });

  it('shows every stored piece with no network', async () => {
    const { client, phone } = await createSyncedClient({
      pieces: Array(600).fill({}),
    });
    phone.setOnline(false);

    await client.restartApp();

    expect(client.pieces).toHaveLength(600);
  });

  it('uploads a queued photo although the container path has changed', async () => {
    const { client, phone, listServerPieces } = await createSyncedClient();
    await client.addPiece({}, [await client.takePhoto()]);

    phone.files.moveContainer();
    await client.restartApp();
    await client.runSync();

    expect(listServerPieces()[0].photos).toHaveLength(1);
  });

  it('removes a photo file that nothing refers to', async () => {
    const { client, phone } = await createSyncedClient();
    await client.takePhoto();

    await client.restartApp();

    expect(phone.files.listPaths('/unsent/')).toEqual([]);
  });
});

describe('a response lost after the server committed', () => {
  it('does not duplicate the piece', async () => {
    const { client, phone, listServerPieces } = await createSyncedClient();
    await client.addPiece();
    const restoreResponses = phone.dropResponses('POST /pieces');
    await client.runSync();

    restoreResponses();
    await client.runSync();

    expect(listServerPieces()).toHaveLength(1);
    expect(client.pieces).toHaveLength(1);
    expect(client.collection.queue).toEqual([]);
  });

  it('does not duplicate the photo', async () => {
    const { client, phone, listServerPieces } = await createSyncedClient();
    await client.addPiece({}, [await client.takePhoto()]);
    const restoreResponses = phone.dropResponses('POST /photos');
    await client.runSync();

    restoreResponses();
    await client.runSync();

    expect(listServerPieces()[0].photos).toHaveLength(1);
    expect(client.pieces[0].photos).toHaveLength(1);
  });
});

describe('a transient failure', () => {
  it.each([
    ["a proxy's HTML 404", 404, '<html>Not Found</html>'],
    ["a proxy's HTML 502", 502, '<html>Bad Gateway</html>'],
    ["a captive portal's HTML 200", 200, '<html>Sign in to Wi-Fi</html>'],
    ['a 429', 429, { code: 'rate_limited', message: '' }],
    ['a 500', 500, { code: 'internal_error', message: '' }],
  ])('keeps the edit queued after %s', async (_, status, data) => {
    const { client, phone, pieces } = await createSyncedClient({
      pieces: [{}],
    });
    await client.editPiece(pieces[0].id, { year: 1957 });
    phone.interceptRequests('PATCH /pieces', () => ({ status, data }));

    await client.runSync();

    expect(client.getPiece(pieces[0].id)).toMatchObject({
      year: 1957,
      syncState: 'pending',
    });
  });

  it("does not take a captive portal's page for a deletion", async () => {
    const { client, phone, pieces } = await createSyncedClient({
      pieces: [{}],
    });
    await client.removePiece(pieces[0].id);
    phone.interceptRequests('DELETE /pieces', () => ({
      status: 200,
      data: '<html></html>',
    }));

    await client.runSync();

    expect(client.collection.queue).toHaveLength(1);
  });

  it('does not block other pieces', async () => {
    const { client, phone, pieces, listServerPieces } =
      await createSyncedClient({ pieces: [{}, {}] });
    await client.editPiece(pieces[0].id, { year: 1957 });
    await client.editPiece(pieces[1].id, { year: 1966 });
    phone.failRequests(`PATCH /pieces/${pieces[0].id}`);

    await client.runSync();

    expect(listServerPieces()).toMatchObject([{ year: null }, { year: 1966 }]);
  });
});

describe('a corrupt stored record', () => {
  it('is pulled again when it is a piece', async () => {
    const { client, phone, pieces } = await createSyncedClient({
      pieces: [{}, {}],
    });
    phone.storage.entries.set(
      phone.storage.listKeys(pieces[0].id)[0],
      '{"version":1,"val',
    );

    await client.restartApp();
    await client.runSync();

    expect(client.pieces).toHaveLength(2);
  });

  it('does not stop the other queue entries', async () => {
    const { client, phone, listServerPieces } = await createSyncedClient();
    await client.addPiece({ denomination: 'corrupt' });
    await client.addPiece({ denomination: 'intact' });
    phone.storage.entries.set(phone.storage.listKeys('/queue/')[0], '{}');

    await client.restartApp();
    await client.runSync();

    expect(listServerPieces()).toMatchObject([{ denomination: 'intact' }]);
    expect(client.collection.unreadableEditCount).toBe(1);
  });

  it('keeps the photo of a piece whose creation is unreadable', async () => {
    const { client, phone } = await createSyncedClient();
    const photo = await client.takePhoto();
    await client.addPiece({}, [photo]);
    phone.storage.entries.set(phone.storage.listKeys('/queue/')[0], '{}');

    await client.restartApp();
    await client.runSync();

    expect(client.collection.rejections).toMatchObject([
      { unsentPhotos: [photo] },
    ]);
  });
});

describe('saving', () => {
  it('fails and shows no change when the device refuses the write', async () => {
    const { client, phone } = await createSyncedClient();
    phone.storage.isFull = true;

    await expect(client.addPiece()).rejects.toThrow(StorageWriteError);

    expect(client.pieces).toEqual([]);
  });

  it.each([100, 10_000])(
    'writes one storage key in a collection of %i pieces',
    async pieceCount => {
      const { client, phone, pieces } = await createSyncedClient({
        pieces: Array(pieceCount).fill({}),
      });
      phone.storage.touchedKeys = [];

      await client.editPiece(pieces[50].id, { year: 1957 });

      expect(phone.storage.touchedKeys).toHaveLength(1);
    },
  );
});
