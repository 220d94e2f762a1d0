import type { Services } from '../../services/createServices';
import { createScheduler } from '../../utils/createScheduler';
import type { AppStore } from '../createStore';
import { requireUserId, selectUserId } from '../slices/sessionSlice';
import { connectivityChanged } from '../slices/syncSlice';
import { expireSession } from '../thunks/session';
import type { RootState } from '../types';
import { createSessionDispatch } from './createSessionDispatch';
import { syncOnce } from './syncOnce';
import { syncPhotoFiles } from './syncPhotoFiles';

/** Calls `listener` when the result of `selectValue` changes to a defined value. */
function watchState(
  store: AppStore,
  selectValue: (state: RootState) => unknown,
  listener: () => void,
) {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue && currentValue !== undefined) {
      listener();
    }
  });
}

/** Keeps the signed-in user's data in sync until `stopSync` is called. */
export function startSync(store: AppStore, services: Services) {
  const { api, eventSocket, network } = services;
  const userId = requireUserId(store.getState());
  let isStopped = false;
  const dispatch = createSessionDispatch(
    store,
    services,
    () => !isStopped && selectUserId(store.getState()) === userId,
  );

  // Thumbnails have their own scheduler, so that thousands delay no edit.
  const photoScheduler = createScheduler(() => dispatch(syncPhotoFiles()));
  const scheduler = createScheduler(() => dispatch(syncOnce()));

  /** For when the connection may have died unnoticed. */
  function resumeSync() {
    eventSocket.openConnection();
    scheduler.requestRun();
    photoScheduler.requestRun();
  }

  const unsubscribers = [
    watchState(
      store,
      state => state.collection.queue.at(-1),
      scheduler.requestRun,
    ),
    watchState(
      store,
      state => state.session.unsentProfile,
      scheduler.requestRun,
    ),
    watchState(
      store,
      ({ session }) =>
        session.deletionStatus === 'unconfirmed' ? true : undefined,
      scheduler.requestRun,
    ),
    watchState(
      store,
      ({ collection }) =>
        collection.isLoaded ? collection.checkpoint?.cursor : undefined,
      photoScheduler.requestRun,
    ),
    api.tokens.subscribeToExpiry(() => store.dispatch(expireSession())),
    eventSocket.subscribe(eventType => {
      if (['ready', 'pieces', 'account'].includes(eventType)) {
        scheduler.requestRun();
      }
    }),
    network.subscribe(isOnline => {
      const wasOnline = store.getState().sync.isOnline;
      dispatch(connectivityChanged(isOnline));
      if (isOnline && !wasOnline) {
        resumeSync();
      }
    }),
  ];

  function stopSync() {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    eventSocket.closeConnection();
    scheduler.stopRuns();
    photoScheduler.stopRuns();
  }

  resumeSync();
  return { syncNow: scheduler.requestRun, resumeSync, stopSync };
}
