import { createSelector, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { listActiveAreas, listResolvedAreas } from '../../domain/areas';
import type { AreaRecord } from '../../domain/records';
import { dataLoaded } from './appSlice';

const initialState: Record<string, AreaRecord> = {};

export const areasSlice = createSlice({
  name: 'areas',
  initialState,
  reducers: {
    areaSaved(state, { payload: record }: PayloadAction<AreaRecord>) {
      state[record.area.id] = record;
    },
    areaDeleted(state, { payload: areaId }: PayloadAction<string>) {
      delete state[areaId];
    },
  },
  extraReducers(builder) {
    // Immer does not traverse a frozen record, which saves one step per note at launch.
    builder.addCase(dataLoaded, (_state, action) =>
      Object.fromEntries(action.payload.areas.map((record) => [record.area.id, freeze(record)])),
    );
  },
});

export const { areaSaved, areaDeleted } = areasSlice.actions;

export const selectAreaRecordsById = areasSlice.selectSlice;

export const selectAreas = createSelector([selectAreaRecordsById], (recordsById) =>
  Object.values(recordsById).map((record) => record.area),
);
export const selectActiveAreas = createSelector([selectAreas], listActiveAreas);
export const selectResolvedAreas = createSelector([selectAreas], listResolvedAreas);
