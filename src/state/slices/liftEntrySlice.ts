import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LoggedLift } from '../../domain/doubleTap';
import { backgroundEntered, dataLoaded } from './appSlice';

export interface Hold {
  startAt: number;
  endAt: number;
}

/** The lift-logging state that is never stored. */
interface LiftEntryState {
  lastLoggedLift: LoggedLift | null;
  hold: Hold | null;
}

const initialState: LiftEntryState = { lastLoggedLift: null, hold: null };

export const liftEntrySlice = createSlice({
  name: 'liftEntry',
  initialState,
  reducers: {
    liftLogged(state, action: PayloadAction<LoggedLift>) {
      state.lastLoggedLift = action.payload;
      state.hold = null;
    },
    liftDeleted(state, { payload: liftId }: PayloadAction<string>) {
      if (state.lastLoggedLift?.lift.id === liftId) state.lastLoggedLift = null;
    },
    holdStarted(state, action: PayloadAction<Hold>) {
      state.hold = action.payload;
    },
    holdEnded(state) {
      state.hold = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(dataLoaded, () => initialState);
    builder.addCase(backgroundEntered, (state) => {
      state.hold = null;
    });
  },
  selectors: {
    selectLastLoggedLift: (state) => state.lastLoggedLift,
    selectHold: (state) => state.hold,
  },
});

export const { liftLogged, liftDeleted, holdStarted, holdEnded } = liftEntrySlice.actions;
export const { selectLastLoggedLift, selectHold } = liftEntrySlice.selectors;
