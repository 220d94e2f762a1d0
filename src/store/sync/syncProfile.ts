import { fetchAccount, updateAccount } from '../../services/api/account';
import { unsentProfileRecord, userRecord } from '../persistence/records';
import { unsentProfileChanged, userReceived } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Sends the unsent profile changes, and reads those of other devices. */
export function syncProfile(): AppThunk {
  return async (dispatch, getState, { api, storage }) => {
    const { unsentProfile } = getState().session;
    const hasChanges = Object.keys(unsentProfile).length > 0;
    const user = hasChanges
      ? await updateAccount(api, unsentProfile)
      : await fetchAccount(api);
    // Throws when the session has ended, so that nothing is stored after it.
    const latestProfile = getState().session.unsentProfile;
    dispatch(userReceived(user));
    // A change that was made during the request stays for the next run.
    if (hasChanges && latestProfile === unsentProfile) {
      dispatch(unsentProfileChanged({}));
      await unsentProfileRecord.writeRecord(storage, user.id, null);
    }
    await userRecord.writeRecord(storage, user.id, user);
  };
}
