import { createSelector, createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { SkinCheck } from '../../domain/records';
import type { PartitionsByDay, PartitionSet } from '../../services/storage/types';
import { listValidRecords, mergePartitions } from '../partitionSets';
import { dataLoaded } from './appSlice';
import { selectAreas } from './areasSlice';

const initialState: PartitionSet<SkinCheck> = { utcDays: [], partitions: {} };

export const skinChecksSlice = createSlice({
  name: 'skinChecks',
  initialState,
  reducers: {
    skinCheckPartitionsChanged: (state, action: PayloadAction<PartitionsByDay<SkinCheck>>) =>
      mergePartitions(current(state), action.payload),
  },
  extraReducers(builder) {
    builder.addCase(dataLoaded, (_state, action) => freeze(action.payload.skinChecks));
  },
});

export const { skinCheckPartitionsChanged } = skinChecksSlice.actions;

export const selectSkinCheckSet = skinChecksSlice.selectSlice;

export const selectLoadedSkinChecks = createSelector([selectSkinCheckSet], (set) =>
  listValidRecords(set.partitions),
);

/** Selects the times of the loaded checks, newest first. Creating an area counts as a check. */
export const selectSkinCheckTimes = createSelector(
  [selectLoadedSkinChecks, selectAreas],
  (checks, areas) =>
    [
      ...checks.map((check) => Date.parse(check.at)),
      ...areas.map((area) => Date.parse(area.createdAt)),
    ].sort((first, second) => second - first),
);

export function selectLastSkinCheckAt(
  state: Parameters<typeof selectSkinCheckTimes>[0],
  now: number,
): number | undefined {
  return selectSkinCheckTimes(state).find((checkAt) => checkAt <= now);
}
