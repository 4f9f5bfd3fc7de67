import { createSelector, createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { groupLiftsByDay } from '../../domain/lifts';
import type { LiftEvent } from '../../domain/records';
import type { PartitionsByDay, PartitionSet } from '../../services/storage/types';
import { listValidRecords, mergePartitions } from '../partitionSets';
import { dataLoaded } from './appSlice';

const initialState: PartitionSet<LiftEvent> = { utcDays: [], partitions: {} };

export const liftsSlice = createSlice({
  name: 'lifts',
  initialState,
  reducers: {
    liftPartitionsChanged: (state, action: PayloadAction<PartitionsByDay<LiftEvent>>) =>
      mergePartitions(current(state), action.payload),
  },
  extraReducers(builder) {
    builder.addCase(dataLoaded, (_state, action) => freeze(action.payload.lifts));
  },
});

export const { liftPartitionsChanged } = liftsSlice.actions;

interface StateWithLifts {
  lifts: PartitionSet<LiftEvent>;
}

export const selectLiftSet = (state: StateWithLifts) => state.lifts;

const selectLoadedLifts = createSelector([selectLiftSet], (set) =>
  listValidRecords(set.partitions),
);

/** Selects the loaded lifts by local day, newest first. */
export const selectLiftDays = createSelector([selectLoadedLifts], groupLiftsByDay);

export const selectLiftCountsByDay = createSelector(
  [selectLiftDays],
  (days) => new Map(days.map(({ dayKey, lifts }) => [dayKey, lifts.length])),
);

/** Skips the lifts that a clock change has left in the future. */
export function selectLatestLift(state: StateWithLifts, now: number): LiftEvent | undefined {
  return selectLoadedLifts(state).find((lift) => Date.parse(lift.at) <= now);
}

export function selectHasLift(state: StateWithLifts, liftId: string): boolean {
  return selectLoadedLifts(state).some((lift) => lift.id === liftId);
}
