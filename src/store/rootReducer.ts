import { combineSlices } from '@reduxjs/toolkit';
import { collectionSlice } from './slices/collectionSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  collectionSlice,
  sessionSlice,
  settingsSlice,
  syncSlice,
);
