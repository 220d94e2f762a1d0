import { PhotoStore } from '../src/services/PhotoStore';
import { createStore } from '../src/store/createStore';
import { loadRemainingPieces } from '../src/store/persistence/loadCollection';
import { selectCollection, selectPiece } from '../src/store/selectors';
import { requireUserId } from '../src/store/slices/sessionSlice';
import { syncOnce } from '../src/store/sync/syncOnce';
import { addPiece, editPiece, removePiece } from '../src/store/thunks/pieces';
import { restoreState } from '../src/store/thunks/session';
import { buildFields } from './factories';
import { createScenario, signInPhone } from './scenario';

/** The app's store on a fake phone, without screens; it syncs when told to. */
export class SyncClient {
  static async launch(phone) {
    const client = new SyncClient();
    client.phone = phone;
    await client.restart();
    return client;
  }

  /** Forgets everything that was not stored, as a killed app does. */
  async restart() {
    this.services = this.phone.createServices();
    this.store = createStore(this.services);
    await this.store.dispatch(restoreState());
    await this.store.dispatch(loadRemainingPieces());
  }

  get state() {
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

  /** Resolves with whether the run finished its work. */
  sync() {
    return this.store.dispatch(syncOnce()).then(
      () => true,
      () => false,
    );
  }
}

/** A scenario whose client has synced once. */
export async function createSyncedClient(options) {
  const scenario = await createScenario(options);
  const client = await SyncClient.launch(scenario.phone);
  await client.sync();
  return { ...scenario, client };
}

export async function addSyncedClient({ server, user }) {
  const client = await SyncClient.launch(await signInPhone(server, user));
  await client.sync();
  return client;
}
