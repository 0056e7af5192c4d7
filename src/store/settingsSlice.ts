import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '@/services/settings/storedSettings';
import type { AppSettings } from '@/types/appSettings.types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    replaceSettings: (_state, action: PayloadAction<AppSettings>) => action.payload,
  },
});

export const { replaceSettings } = settingsSlice.actions;
