import { buildPhoto } from '../../../test/factories';
import { createSyncingClient, flushPromises } from '../../../test/SyncClient';
import { selectUser } from '../slices/sessionSlice';
import { updateProfile } from '../thunks/settings';

describe('the running sync', () => {
  it('sends an edit at once', async () => {
    const { client, listServerPieces } = await createSyncingClient();

    await client.addPiece();
    await flushPromises();

    expect(listServerPieces()).toHaveLength(1);
  });

  it('pulls on a live event', async () => {
    const { client, phone, server, user } = await createSyncingClient();
    server.pieces.insertPiece(user);

    phone.receiveEvent('pieces');
    await flushPromises();

    expect(client.pieces).toHaveLength(1);
  });

  it('doubles the delay between retries', async () => {
    const { client, phone } = await createSyncingClient();
    const startTimeMs = Date.now();
    const attemptTimes = [];
    phone.interceptRequests('POST /pieces', () => {
      attemptTimes.push(Date.now() - startTimeMs);
      return { status: 502, data: '' };
    });

    await client.addPiece();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
  });

  it('sends a profile change that was made offline', async () => {
    const { client, phone, user } = await createSyncingClient();
    phone.setOnline(false);
    await client.store.dispatch(updateProfile({ watermarkText: 'Coll-X' }));

    phone.setOnline(true);
    await flushPromises();

    expect(user.watermarkText).toBe('Coll-X');
  });

  it('stores the thumbnail of every photo', async () => {
    const { phone } = await createSyncingClient({
      pieces: [{ photos: [buildPhoto(), buildPhoto()] }],
    });

    expect(phone.files.listPaths('/thumbnails/')).toHaveLength(2);
  });

  it('removes the thumbnail of a piece that was deleted elsewhere', async () => {
    const { phone, pieces, server, user } = await createSyncingClient({
      pieces: [{ photos: [buildPhoto()] }],
    });
    server.pieces.deletePiece(user, pieces[0].id);

    phone.receiveEvent('pieces');
    await flushPromises();

    expect(phone.files.listPaths()).toEqual([]);
  });
});

describe('an access token that expires while offline', () => {
  it('is refreshed once before the queue is sent', async () => {
    const { client, phone, server, listServerPieces } =
      await createSyncingClient();
    phone.setOnline(false);
    await client.addPiece();
    server.expireAccessTokens();

    phone.setOnline(true);
    await flushPromises();

    expect(listServerPieces()).toHaveLength(1);
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not sign out when the refresh gets no response', async () => {
    const { client, phone, server, sync } = await createSyncingClient();
    server.expireAccessTokens();
    phone.dropResponses('POST /auth/refresh');

    await sync.syncNow();

    expect(selectUser(client.store.getState())).not.toBeNull();
  });
});
