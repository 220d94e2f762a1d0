import { combineSlices } from '@reduxjs/toolkit';
import { cartSlice } from './slices/cartSlice';
import { collectionSlice } from './slices/collectionSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  cartSlice,
  collectionSlice,
  sessionSlice,
  settingsSlice,
  syncSlice,
);
