import type { Language } from '../../types/api';
import {
  DEVICE_NAMESPACE,
  settingsRecord,
  unsentProfileRecord,
} from '../persistence/records';
import {
  type ProfilePatch,
  requireUserId,
  selectUser,
  unsentProfileChanged,
} from '../slices/sessionSlice';
import { type Settings, settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

export function updateSettings(patch: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const settings = { ...getState().settings, ...patch };
    await settingsRecord.writeRecord(storage, DEVICE_NAMESPACE, settings);
    dispatch(settingsChanged(settings));
  };
}

/** Applies `patch` on this device at once. The next sync sends it. */
export function updateProfile(patch: ProfilePatch): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const unsentProfile = { ...getState().session.unsentProfile, ...patch };
    await unsentProfileRecord.writeRecord(
      storage,
      requireUserId(getState()),
      unsentProfile,
    );
    dispatch(unsentProfileChanged(unsentProfile));
  };
}

export function changeLanguage(language: Language): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(updateSettings({ language }));
    if (selectUser(getState())) {
      await dispatch(updateProfile({ language }));
    }
  };
}
