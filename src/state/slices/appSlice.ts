import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationDestination } from '../../services/reminders/types';
import type { LoadFailure, StoredData } from '../../services/storage/types';

interface AppState {
  load: { status: 'loading' } | { status: 'ready' } | LoadFailure;
  isForeground: boolean;
  uses24HourClock: boolean;
  /** The tab that a notification asked for, until the navigator has opened it. */
  requestedTab: NotificationDestination | null;
}

const initialState: AppState = {
  load: { status: 'loading' },
  isForeground: false,
  uses24HourClock: true,
  requestedTab: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    dataLoaded(state, _action: PayloadAction<StoredData>) {
      state.load = { status: 'ready' };
    },
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.load = action.payload;
    },
    foregroundEntered(state, action: PayloadAction<{ uses24HourClock: boolean }>) {
      state.isForeground = true;
      state.uses24HourClock = action.payload.uses24HourClock;
    },
    backgroundEntered(state) {
      state.isForeground = false;
    },
    requestedTabChanged(state, action: PayloadAction<NotificationDestination | null>) {
      state.requestedTab = action.payload;
    },
  },
  selectors: {
    selectLoadState: (state) => state.load,
    selectIsReady: (state) => state.load.status === 'ready',
    selectIsForeground: (state) => state.isForeground,
    selectUses24HourClock: (state) => state.uses24HourClock,
    selectRequestedTab: (state) => state.requestedTab,
  },
});

export const { dataLoaded, loadFailed, foregroundEntered, backgroundEntered, requestedTabChanged } =
  appSlice.actions;
export const {
  selectLoadState,
  selectIsReady,
  selectIsForeground,
  selectUses24HourClock,
  selectRequestedTab,
} = appSlice.selectors;
