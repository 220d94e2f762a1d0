import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../services/createServices';
import type { AppStore } from '../createStore';
import type { AppDispatch, AppThunk } from '../types';

/**
 * A dispatch for background work that can outlive its session. Once `isActive`
 * returns false, actions are dropped and thunks throw, so that a late response
 * of one account cannot reach the state or the storage of the next.
 */
export function createSessionDispatch(
  store: AppStore,
  services: Services,
  isActive: () => boolean,
) {
  function getState() {
    if (!isActive()) {
      throw new Error('The session that started this thunk has ended');
    }
    return store.getState();
  }

  async function runThunk(thunk: AppThunk<unknown>) {
    getState();
    return thunk(dispatch, getState, services);
  }

  const dispatch = ((action: UnknownAction | AppThunk<unknown>) => {
    if (typeof action === 'function') {
      return runThunk(action);
    }
    return isActive() ? store.dispatch(action) : action;
  }) as AppDispatch;

  return dispatch;
}
