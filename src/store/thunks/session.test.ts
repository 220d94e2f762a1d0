import { buildPhoto } from '../../../test/factories';
import {
  createSyncedClient,
  createSyncingClient,
  flushPromises,
} from '../../../test/SyncClient';
import { getExchangeDirectory } from '../../services/device/temporaryFiles';
import { createStore } from '../createStore';
import { selectUser } from '../slices/sessionSlice';
import { restoreState, signIn, signOut } from './session';

describe('a forced sign-out', () => {
  /** The phone has one synced and one unsent piece, each with a photo. */
  async function forceSignOut() {
    const scenario = await createSyncingClient({
      pieces: [{ denomination: 'synced', photos: [buildPhoto()] }],
    });
    const { client, phone, server, sync } = scenario;
    phone.setOnline(false);
    await client.addPiece({ denomination: 'unsent' }, [
      await client.takePhoto(),
    ]);
    server.revokeSessions();
    phone.setOnline(true);
    await flushPromises();
    sync.stopSync();
    return scenario;
  }

  it('erases the synced pieces and their thumbnails', async () => {
    const { phone } = await forceSignOut();

    expect(phone.storage.listKeys('/piece/')).toEqual([]);
    expect(phone.files.listPaths('/thumbnails/')).toEqual([]);
  });

  it("keeps unsent work for that account's next sign-in", async () => {
    const { client, user, listServerPieces } = await forceSignOut();

    await client.store.dispatch(signIn(user));
    await client.runSync();

    expect(listServerPieces()[1]).toMatchObject({
      denomination: 'unsent',
      photos: [{}],
    });
  });

  it('keeps unsent work out of a second account', async () => {
    const { client, server } = await forceSignOut();

    await client.store.dispatch(signIn(server.addUser()));
    await client.runSync();

    expect(client.pieces).toEqual([]);
    expect(server.listRequests('POST /pieces')).toEqual([]);
    expect(server.listRequests('POST /photos')).toEqual([]);
  });
});

describe('a voluntary sign-out', () => {
  it('erases every record, file and token', async () => {
    const { client, phone } = await createSyncingClient({
      pieces: [{ photos: [buildPhoto()] }],
    });

    await client.store.dispatch(signOut());

    expect(phone.storage.entries.size).toBe(0);
    expect(phone.files.listPaths()).toEqual([]);
    expect(phone.secret).toBeNull();
  });

  it("erases the share sheet's copy of an export", async () => {
    const { client, phone } = await createSyncedClient();
    const path = `${getExchangeDirectory(phone.files)}/exergo.csv`;
    phone.files.writeFile(path, 'prices');

    await client.store.dispatch(signOut());

    expect(phone.files.listPaths()).toEqual([]);
  });

  it('stores no profile that arrives afterwards', async () => {
    const { client, phone, sync } = await createSyncingClient();
    const { deliverResponses } = phone.holdResponses('GET /account');
    const run = sync.syncNow();
    await flushPromises();
    await client.store.dispatch(signOut());

    deliverResponses();
    await run;

    expect(phone.storage.entries.size).toBe(0);
  });

  it("keeps a late response out of the next account's collection", async () => {
    const { client, phone, server, sync, user } = await createSyncingClient();
    server.pieces.insertPiece(user);
    const { deliverResponses, removeInterceptor } =
      phone.holdResponses('GET /pieces');
    const run = sync.syncNow();
    await flushPromises();
    removeInterceptor();
    await client.store.dispatch(signOut());
    await client.store.dispatch(signIn(server.addUser()));

    deliverResponses();
    await run;

    expect(client.pieces).toEqual([]);
    expect(phone.storage.listKeys('/piece/')).toEqual([]);
  });
});

it('starts signed out when only the keychain survived a reinstallation', async () => {
  const { phone } = await createSyncedClient();
  phone.storage.entries.clear();
  const store = createStore(phone.createServices());

  await store.dispatch(restoreState());

  expect(selectUser(store.getState())).toBeNull();
  expect(phone.secret).toBeNull();
});
