import { buildPhoto } from '../../../test/factories';
import { createSyncedClient } from '../../../test/SyncClient';
import { createStore } from '../createStore';
import { selectUser } from '../slices/sessionSlice';
import { restoreState, signIn, signOut } from '../thunks/session';
import { updateProfile } from '../thunks/settings';
import { startSync } from './startSync';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startClient(options) {
  const scenario = await createSyncedClient(options);
  const sync = startSync(scenario.client.store, scenario.client.services);
  await flushPromises();
  return { ...scenario, sync };
}

/** Leaves one unsent piece with a photo behind a forced sign-out. */
async function forceSignOut() {
  const scenario = await startClient({
    pieces: [{ denomination: 'synced', photos: [buildPhoto()] }],
  });
  const { client, phone, server, sync } = scenario;
  phone.setOnline(false);
  await client.addPiece({ denomination: 'unsent' }, [await client.takePhoto()]);
  server.revokeSessions();
  phone.setOnline(true);
  await flushPromises();
  sync.stop();
  return scenario;
}

describe('the running sync', () => {
  it('sends an edit at once', async () => {
    const { client, listServerPieces } = await startClient();

    await client.addPiece();
    await flushPromises();

    expect(listServerPieces()).toHaveLength(1);
  });

  it('pulls on a live event', async () => {
    const { client, phone, server, user } = await startClient();
    server.pieces.insertPiece(user);

    phone.receiveEvent('pieces');
    await flushPromises();

    expect(client.pieces).toHaveLength(1);
  });

  it('doubles the delay between retries', async () => {
    const { client, phone } = await startClient();
    const startTimeMs = Date.now();
    const attemptTimes = [];
    phone.intercept('POST /pieces', () => {
      attemptTimes.push(Date.now() - startTimeMs);
      return { status: 502, data: '' };
    });

    await client.addPiece();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
  });

  it('sends a profile change that was made offline', async () => {
    const { client, phone, user } = await startClient();
    phone.setOnline(false);
    await client.store.dispatch(updateProfile({ watermarkText: 'Coll-X' }));

    phone.setOnline(true);
    await flushPromises();

    expect(user.watermarkText).toBe('Coll-X');
  });

  it('stores the thumbnail of every photo', async () => {
    const { phone } = await startClient({
      pieces: [{ photos: [buildPhoto(), buildPhoto()] }],
    });

    expect(phone.files.listPaths('/thumbnails/')).toHaveLength(2);
  });

  it('removes the thumbnail of a piece that was deleted elsewhere', async () => {
    const { phone, pieces, server, user } = await startClient({
      pieces: [{ photos: [buildPhoto()] }],
    });
    server.pieces.deletePiece(user, pieces[0].id);

    phone.receiveEvent('pieces');
    await flushPromises();

    expect(phone.files.listPaths()).toEqual([]);
  });
});

describe('an access token that expires while offline', () => {
  it('is refreshed once, and the queue is sent', async () => {
    const { client, phone, server, listServerPieces } = await startClient();
    phone.setOnline(false);
    await client.addPiece();
    server.expireAccessTokens();

    phone.setOnline(true);
    await flushPromises();

    expect(listServerPieces()).toHaveLength(1);
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not sign out when the refresh gets no answer', async () => {
    const { client, phone, server, sync } = await startClient();
    server.expireAccessTokens();
    phone.dropResponses('POST /auth/refresh');

    await sync.syncNow();

    expect(selectUser(client.store.getState())).not.toBeNull();
  });
});

describe('a forced sign-out', () => {
  it('erases the synced pieces and their thumbnails', async () => {
    const { phone } = await forceSignOut();

    expect([
      ...phone.storage.listKeys('/piece/'),
      ...phone.files.listPaths('/thumbnails/'),
    ]).toEqual([]);
  });

  it("keeps unsent work for that account's next sign-in", async () => {
    const { client, user, listServerPieces } = await forceSignOut();

    await client.store.dispatch(signIn(user));
    await client.sync();

    expect(listServerPieces()[1]).toMatchObject({
      denomination: 'unsent',
      photos: [{}],
    });
  });

  it('shows and sends nothing of it under a second account', async () => {
    const { client, server } = await forceSignOut();

    await client.store.dispatch(signIn(server.addUser()));
    await client.sync();

    expect(client.pieces).toEqual([]);
    expect(server.listRequests('POST /p')).toEqual([]);
  });
});

describe('a voluntary sign-out', () => {
  it('erases every record, file and token', async () => {
    const { client, phone } = await startClient({
      pieces: [{ photos: [buildPhoto()] }],
    });

    await client.store.dispatch(signOut());

    expect([
      phone.storage.entries.size,
      phone.files.listPaths(),
      phone.secret,
    ]).toEqual([0, [], null]);
  });

  it("keeps a late response out of the next account's collection", async () => {
    const { client, phone, server, sync, user } = await startClient();
    server.pieces.insertPiece(user);
    let deliverResponse;
    const removeInterceptor = phone.intercept('GET /pieces', async forward => {
      const response = await forward();
      return new Promise(
        resolve => (deliverResponse = () => resolve(response)),
      );
    });
    const run = sync.syncNow();
    await flushPromises();
    removeInterceptor();
    await client.store.dispatch(signOut());
    await client.store.dispatch(signIn(server.addUser()));

    deliverResponse();
    await run;

    expect([client.pieces, phone.storage.listKeys('/piece/')]).toEqual([
      [],
      [],
    ]);
  });
});

it('starts signed out when only the keychain survived a reinstallation', async () => {
  const { phone } = await createSyncedClient();
  phone.storage.entries.clear();
  const store = createStore(phone.createServices());

  await store.dispatch(restoreState());

  expect([selectUser(store.getState()), phone.secret]).toEqual([null, null]);
});
