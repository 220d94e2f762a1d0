import { createSyncingClient, flushPromises } from '../../../test/SyncClient';
import { startSync } from '../sync/startSync';
import { deleteAccount } from './session';

const DELETION_ROUTE = 'DELETE /account';

/** The phone has one unsent piece with a photo. */
async function createUnsentWork() {
  const scenario = await createSyncingClient();
  const { client, phone } = scenario;
  phone.failRequests('POST /pieces');
  await client.addPiece({}, [await client.takePhoto()]);
  await flushPromises();
  return scenario;
}

async function attemptDeletion(client) {
  client.store.dispatch(deleteAccount()).catch(() => {});
  await flushPromises();
}

async function restartWithSync({ client, sync }) {
  sync.stopSync();
  await client.restartApp();
  startSync(client.store, client.services);
  await flushPromises();
}

function expectErasure({ client, phone }) {
  expect(client.store.getState().session.endReason).toBe('deleted');
  expect(phone.storage.entries.size).toBe(0);
  expect(phone.files.listPaths()).toEqual([]);
}

function expectRetention({ client, phone }) {
  expect(client.store.getState().session.endReason).toBe('expired');
  expect(phone.storage.listKeys('/queue/')).toHaveLength(2);
  expect(phone.files.listPaths('/unsent/')).toHaveLength(1);
}

describe('a deletion that the server commits erases unsent work', () => {
  it('when its response is lost', async () => {
    const scenario = await createUnsentWork();
    const { client, phone, sync } = scenario;
    phone.dropResponses(DELETION_ROUTE);

    await attemptDeletion(client);
    await sync.syncNow();
    await flushPromises();

    expectErasure(scenario);
  });

  it('when the session ends before its response arrives', async () => {
    const scenario = await createUnsentWork();
    const { client, phone, sync } = scenario;
    const { deliverResponses } = phone.holdResponses(DELETION_ROUTE);
    await attemptDeletion(client);

    await sync.syncNow();
    deliverResponses();
    await flushPromises();

    expectErasure(scenario);
  });

  it('when the app is killed before its response arrives', async () => {
    const scenario = await createUnsentWork();
    scenario.phone.holdResponses(DELETION_ROUTE);
    await attemptDeletion(scenario.client);

    await restartWithSync(scenario);

    expectErasure(scenario);
  });

  it('when a sync succeeds before the request reaches the server', async () => {
    const scenario = await createUnsentWork();
    const { client, phone, sync } = scenario;
    phone.interceptRequests(DELETION_ROUTE, async forward => {
      await sync.syncNow();
      await forward();
      throw new Error('socket hang up');
    });

    await attemptDeletion(client);
    await sync.syncNow();
    await flushPromises();

    expectErasure(scenario);
  });

  it('when the storage is full', async () => {
    const scenario = await createUnsentWork();
    scenario.phone.storage.isFull = true;

    await attemptDeletion(scenario.client);

    expectErasure(scenario);
  });
});

describe('a forced sign-out keeps unsent work', () => {
  it('after a deletion that was attempted offline', async () => {
    const scenario = await createUnsentWork();
    const { client, phone, server } = scenario;
    phone.setOnline(false);
    await attemptDeletion(client);

    server.revokeSessions();
    phone.setOnline(true);
    await flushPromises();

    expectRetention(scenario);
  });

  it('after a deletion that failed on the server', async () => {
    const scenario = await createUnsentWork();
    scenario.phone.failRequests(DELETION_ROUTE);
    await attemptDeletion(scenario.client);

    scenario.server.revokeSessions();
    await restartWithSync(scenario);

    expectRetention(scenario);
  });

  it('when the session was revoked before the deletion', async () => {
    const scenario = await createUnsentWork();
    scenario.server.revokeSessions();

    await attemptDeletion(scenario.client);

    expectRetention(scenario);
  });
});
