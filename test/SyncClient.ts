import { PhotoStore } from '../src/services/PhotoStore';
import { createStore } from '../src/store/createStore';
import { loadRemainingPieces } from '../src/store/persistence/loadCollection';
import { selectCollection, selectPiece } from '../src/store/selectors';
import { requireUserId } from '../src/store/slices/sessionSlice';
import { startSync } from '../src/store/sync/startSync';
import { syncOnce } from '../src/store/sync/syncOnce';
import { addPiece, editPiece, removePiece } from '../src/store/thunks/pieces';
import { restoreState } from '../src/store/thunks/session';
import { buildFields } from './factories';
import { createScenario, signInPhone } from './scenario';

/** The app's store on a fake phone, without screens; it syncs when told to. */
export class SyncClient {
  static async launchApp(phone) {
    const client = new SyncClient();
    client.phone = phone;
    await client.restartApp();
    return client;
  }

  /** Forgets everything that was not stored, as a killed app does. */
  async restartApp() {
    this.services = this.phone.createServices();
    this.store = createStore(this.services);
    await this.store.dispatch(restoreState());
    await this.store.dispatch(loadRemainingPieces());
  }

  get collection() {
    return this.store.getState().collection;
  }

  get pieces() {
    return selectCollection(this.store.getState()).newestFirst;
  }

  get photoStore() {
    return new PhotoStore(this.services, requireUserId(this.store.getState()));
  }

  getPiece(pieceId) {
    return selectPiece(this.store.getState(), pieceId);
  }

  takePhoto() {
    return this.photoStore.importPhoto(
      this.phone.createPickResult(1).photos[0],
    );
  }

  addPiece(fields = {}, photos = []) {
    return this.store.dispatch(addPiece(buildFields(fields), photos));
  }

  editPiece(pieceId, changes) {
    const piece = this.getPiece(pieceId);
    const { photos, ...fields } = { ...piece, ...changes };
    return this.store.dispatch(editPiece(piece, fields, photos));
  }

  removePiece(pieceId) {
    return this.store.dispatch(removePiece(pieceId));
  }

  /** Resolves when the run has ended, however it ended. */
  runSync() {
    return this.store.dispatch(syncOnce()).catch(() => {});
  }
}

/** A scenario whose client has synced once. */
export async function createSyncedClient(options) {
  const scenario = await createScenario(options);
  const client = await SyncClient.launchApp(scenario.phone);
  await client.runSync();
  return { ...scenario, client };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** A scenario whose client syncs by itself, as the app does. */
export async function createSyncingClient(options) {
  const scenario = await createSyncedClient(options);
  const sync = startSync(scenario.client.store, scenario.client.services);
  await flushPromises();
  return { ...scenario, sync };
}

export async function addSyncedClient({ server, user }) {
  const client = await SyncClient.launchApp(await signInPhone(server, user));
  await client.runSync();
  return client;
}
