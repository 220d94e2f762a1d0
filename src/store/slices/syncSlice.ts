import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether the last finished run left work undone. */
  hasFailed: boolean;
  upload: { pieceId: string; fraction: number } | null;
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  upload: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.isSyncing = false;
      state.hasFailed = action.payload.hasFailed;
    },
    uploadChanged(state, action: PayloadAction<SyncState['upload']>) {
      state.upload = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { connectivityChanged, syncEnded, syncStarted, uploadChanged } =
  syncSlice.actions;
