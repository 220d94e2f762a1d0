import { updateAccount } from '../../services/api/account';
import { deletionRecord } from '../persistence/records';
import { deletionStatusChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/**
 * Finds out whether an unconfirmed account deletion happened. If it did, the
 * request ends the session; if not, the deletion is forgotten.
 */
export function resolveDeletion(): AppThunk {
  return async (dispatch, getState, { api, storage }) => {
    const isUnconfirmed = () =>
      getState().session.deletionStatus === 'unconfirmed';
    if (!isUnconfirmed()) {
      return;
    }
    // A write, unlike a read, waits for a deletion that is still running.
    const user = await updateAccount(api, {});
    // The user may have started another attempt during the request.
    if (isUnconfirmed()) {
      dispatch(deletionStatusChanged(null));
      await deletionRecord.writeRecord(storage, user.id, null);
    }
  };
}
