import { createSyncedClient } from '../../../test/SyncClient';

describe('a device that is ahead of a restored server', () => {
  it('sends a piece that the backup lacks, with its photo', async () => {
    const { client, server, listServerPieces } = await createSyncedClient();
    const restoreBackup = server.pieces.createBackup();
    const photo = await client.takePhoto();
    const id = await client.addPiece({ year: 1957 }, [photo]);
    await client.runSync();

    restoreBackup();
    await client.runSync();

    expect(listServerPieces()).toMatchObject([
      { id, year: 1957, photos: [{ id: photo.id }] },
    ]);
  });

  it('sends an edit that the backup lacks', async () => {
    const { client, server, pieces, listServerPieces } =
      await createSyncedClient({ pieces: [{}] });
    const restoreBackup = server.pieces.createBackup();
    await client.editPiece(pieces[0].id, { year: 1957 });
    await client.runSync();

    restoreBackup();
    await client.runSync();

    expect(listServerPieces()).toMatchObject([{ year: 1957 }]);
  });

  it('applies an unsent edit after recreating its piece', async () => {
    const { client, server, listServerPieces } = await createSyncedClient();
    const restoreBackup = server.pieces.createBackup();
    const pieceId = await client.addPiece({ year: 1957 });
    await client.runSync();
    await client.editPiece(pieceId, { year: 1966 });

    restoreBackup();
    await client.runSync();

    expect(listServerPieces()).toMatchObject([{ year: 1966 }]);
  });
});
