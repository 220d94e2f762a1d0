import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { zLanguage } from '../../types/api';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);

export const settingsSchema = z.object({
  appearance: appearanceSchema,
  /** The language while signed out. Null follows the device. */
  language: zLanguage.nullable(),
});

/** Preferences of the device, which outlive a session. */
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = { appearance: 'system', language: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (_state, action: PayloadAction<Settings>) =>
      action.payload,
  },
});

export const { settingsChanged } = settingsSlice.actions;
