import * as accountApi from '../../services/api/account';
import type {
  LogInRequest,
  Session,
  SignUpRequest,
  User,
} from '../../types/api';
import {
  eraseAllUserData,
  eraseSyncedUserData,
} from '../persistence/eraseUserData';
import { loadInitialCollection } from '../persistence/loadCollection';
import {
  deletionRecord,
  DEVICE_NAMESPACE,
  settingsRecord,
  unsentProfileRecord,
  userRecord,
} from '../persistence/records';
import {
  deletionStatusChanged,
  requireUserId,
  selectUserId,
  sessionEnded,
  unsentProfileChanged,
  userReceived,
} from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { loadCart } from './cart';

function loadUserData(user: User): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const unsentProfile = await unsentProfileRecord.readRecord(
      storage,
      user.id,
    );
    if (await deletionRecord.readRecord(storage, user.id)) {
      dispatch(deletionStatusChanged('unconfirmed'));
    }
    await dispatch(loadInitialCollection(user.id));
    await dispatch(loadCart(user.id));
    dispatch(unsentProfileChanged(unsentProfile ?? {}));
    dispatch(userReceived(user));
  };
}

/** Loads the settings and the last session from the device, with no request. */
export function restoreState(): AppThunk {
  return async (dispatch, _getState, { api, storage }) => {
    const settings = await settingsRecord.readRecord(storage, DEVICE_NAMESPACE);
    if (settings) {
      dispatch(settingsChanged(settings));
    }
    const credentials = await api.tokens.loadCredentials();
    const user =
      credentials && (await userRecord.readRecord(storage, credentials.userId));
    if (user) {
      await dispatch(loadUserData(user));
    } else if (credentials) {
      // The iOS keychain outlives an uninstallation; the user record does not.
      await api.tokens.clearCredentials();
    }
  };
}

function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, services) => {
    const { user } = session;
    // An interrupted sign-out can leave a checkpoint without its pieces.
    await eraseSyncedUserData(services, user.id);
    await userRecord.writeRecord(services.storage, user.id, user);
    await services.api.tokens.saveSession(session);
    await dispatch(loadUserData(user));
  };
}

export function signUp(request: SignUpRequest): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(startSession(await accountApi.createAccount(api, request)));
}

export function signIn(request: LogInRequest): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(startSession(await accountApi.createSession(api, request)));
}

function eraseSession(reason: 'deleted' | null): AppThunk {
  return async (dispatch, getState, services) => {
    const userId = requireUserId(getState());
    dispatch(sessionEnded(reason));
    await services.api.tokens.clearCredentials();
    await eraseAllUserData(services, userId);
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const credentials = api.tokens.getCredentials();
    await dispatch(eraseSession(null));
    if (credentials) {
      // Signing out works offline: the erased token then expires unused.
      await accountApi
        .revokeSession(api, credentials.refreshToken)
        .catch(() => {});
    }
  };
}

/**
 * Signs out after the server refused the refresh token. Unsent work stays,
 * unless this device has asked for the account's deletion.
 */
export function expireSession(): AppThunk {
  return async (dispatch, getState, services) => {
    if (getState().session.deletionStatus !== null) {
      return dispatch(eraseSession('deleted'));
    }
    const userId = requireUserId(getState());
    dispatch(sessionEnded('expired'));
    await services.api.tokens.clearCredentials();
    await eraseSyncedUserData(services, userId);
  };
}

/**
 * The server refuses the tokens of a deleted account as it does revoked ones,
 * so the attempt is recorded for expireSession in case the response is lost.
 */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState, { api, storage }) => {
    const userId = requireUserId(getState());
    const isSignedIn = () => selectUserId(getState()) === userId;

    // Throws when offline or already revoked, before anything is recorded.
    await accountApi.fetchAccount(api);
    if (!isSignedIn()) {
      return;
    }
    dispatch(deletionStatusChanged('sending'));
    // Full storage must not prevent a deletion.
    await deletionRecord.writeRecord(storage, userId, true).catch(() => {});
    try {
      await accountApi.deleteAccount(api);
    } catch (error) {
      if (isSignedIn()) {
        dispatch(deletionStatusChanged('unconfirmed'));
      }
      throw error;
    }
    if (isSignedIn()) {
      await dispatch(eraseSession('deleted'));
    }
  };
}
