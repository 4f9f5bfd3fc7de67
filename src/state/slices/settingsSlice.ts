import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '../../domain/records';
import { createDefaultSettings } from '../../domain/settings';
import type { AlertOptions } from '../../services/reminders/types';
import { dataLoaded } from './appSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => createDefaultSettings(0),
  reducers: {
    settingsChanged: (_state, action: PayloadAction<Settings>) => action.payload,
  },
  extraReducers(builder) {
    builder.addCase(dataLoaded, (_state, action) => action.payload.settings);
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectAlertOptions: ({ sound, vibrate }): AlertOptions => ({ sound, vibrate }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectAlertOptions } = settingsSlice.selectors;
