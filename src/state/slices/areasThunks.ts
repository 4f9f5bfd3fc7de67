import {
  applyAreaChange,
  type AreaChange,
  type AreaCorrection,
  type ChangeContext,
  createAreaRecord,
  getCorrectionChange,
  getReopenChange,
  getResolveChange,
  getSeverityChange,
  type NewArea,
} from '../../domain/areaChanges';
import type { AreaRecord, Severity, SkinArea } from '../../domain/records';
import type { AppThunk, RootState } from '../store';
import { areaDeleted, areaSaved, selectAreaRecordsById } from './areasSlice';
import { runWrite } from './writeThunks';

const saveArea =
  (getRecord: (state: RootState, context: ChangeContext) => AreaRecord): AppThunk =>
  (dispatch, getState, { clock, device, storage }) => {
    const context = { now: clock.getNow(), createId: device.createUuid };
    return dispatch(
      runWrite(async () => {
        const record = getRecord(getState(), context);
        await storage.writeArea(record);
        dispatch(areaSaved(record));
      }),
    );
  };

const changeArea = (areaId: string, getChange: (area: SkinArea, now: number) => AreaChange) =>
  saveArea((state, context) => {
    const record = selectAreaRecordsById(state)[areaId];
    if (!record) throw new Error(`Area not found: areaId ${areaId}`);
    return applyAreaChange(record, getChange(record.area, context.now), context);
  });

export const createArea = (newArea: NewArea) =>
  saveArea((_state, context) => createAreaRecord(newArea, context));

export const addAreaNote = (areaId: string, text: string) => changeArea(areaId, () => ({ text }));

export const changeAreaSeverity = (areaId: string, severity: Severity, text: string) =>
  changeArea(areaId, (area) => getSeverityChange(area, severity, text));

export const resolveArea = (areaId: string) =>
  changeArea(areaId, (area, now) => (area.resolvedOn ? {} : getResolveChange(now)));

export const reopenArea = (areaId: string) => changeArea(areaId, getReopenChange);

export const correctArea = (areaId: string, correction: AreaCorrection) =>
  changeArea(areaId, (area) => getCorrectionChange(area, correction));

export const deleteArea = (areaId: string) =>
  runWrite(async (dispatch, _getState, { storage }) => {
    await storage.removeArea(areaId);
    dispatch(areaDeleted(areaId));
  });
