import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

import { dataLoaded } from './appSlice';
import { listActiveAreas, listResolvedAreas } from '../../domain/areas';
import type { AreaRecord } from '../../domain/records';

const areasAdapter = createEntityAdapter({ selectId: (record: AreaRecord) => record.area.id });

export const areasSlice = createSlice({
  name: 'areas',
  initialState: areasAdapter.getInitialState(),
  reducers: {
    areaSaved: areasAdapter.setOne,
    areaDeleted: areasAdapter.removeOne,
  },
  extraReducers(builder) {
    builder.addCase(dataLoaded, (state, action) =>
      areasAdapter.setAll(state, action.payload.areas),
    );
  },
});

export const { areaSaved, areaDeleted } = areasSlice.actions;

const areaSelectors = areasAdapter.getSelectors(areasSlice.selectSlice);

export const selectAreaRecordsById = areaSelectors.selectEntities;

export const selectAreas = createSelector([areaSelectors.selectAll], (records) =>
  records.map((record) => record.area),
);
export const selectActiveAreas = createSelector([selectAreas], listActiveAreas);
export const selectResolvedAreas = createSelector([selectAreas], listResolvedAreas);
