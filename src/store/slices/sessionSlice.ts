import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { z } from 'zod';
import { type User, zUser } from '../../types/api';

export const profilePatchSchema = zUser
  .pick({
    displayName: true,
    language: true,
    watermarkText: true,
    defaultCurrency: true,
  })
  .partial();

export type ProfilePatch = z.infer<typeof profilePatchSchema>;

interface SessionState {
  /** The account as the server last sent it. */
  serverUser: User | null;
  unsentProfile: ProfilePatch;
  /** An account deletion that is in flight, or whose request has failed. */
  deletionStatus: 'sending' | 'unconfirmed' | null;
  /** Why the last session ended, when the user should be told. */
  endReason: 'expired' | 'deleted' | null;
}

const initialState: SessionState = {
  serverUser: null,
  unsentProfile: {},
  deletionStatus: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userReceived(state, action: PayloadAction<User>) {
      // Assigning by field keeps the state's identity when nothing changed.
      state.serverUser = Object.assign(state.serverUser ?? {}, action.payload);
    },
    unsentProfileChanged(state, action: PayloadAction<ProfilePatch>) {
      state.unsentProfile = action.payload;
    },
    deletionStatusChanged(
      state,
      action: PayloadAction<SessionState['deletionStatus']>,
    ) {
      state.deletionStatus = action.payload;
    },
    /** Every slice that holds user data resets on this action. */
    sessionEnded(_state, action: PayloadAction<SessionState['endReason']>) {
      return { ...initialState, endReason: action.payload };
    },
  },
  selectors: {
    selectUser: createSelector(
      [
        (state: SessionState) => state.serverUser,
        (state: SessionState) => state.unsentProfile,
      ],
      (serverUser, unsentProfile): User | null =>
        serverUser && { ...serverUser, ...unsentProfile },
    ),
    selectUserId: state => state.serverUser?.id,
    /** For thunks that only run while a user is signed in. */
    requireUserId(state) {
      if (!state.serverUser) {
        throw new Error('requireUserId: no user is signed in');
      }
      return state.serverUser.id;
    },
  },
});

export const {
  deletionStatusChanged,
  sessionEnded,
  unsentProfileChanged,
  userReceived,
} = sessionSlice.actions;
export const { requireUserId, selectUser, selectUserId } =
  sessionSlice.selectors;
