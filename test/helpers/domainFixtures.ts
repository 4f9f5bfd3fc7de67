import type { NewArea } from '../../src/domain/areaChanges';
import type { CycleInput } from '../../src/domain/cycle';
import type { Period, Settings, SkinArea } from '../../src/domain/records';
import { createDefaultSettings } from '../../src/domain/settings';

export const TODAY_KEY = '2027-01-08';

/** Parses an ISO date-time, local unless it has an offset. A time without a date is on `TODAY_KEY`. */
export function getInstant(text: string): number {
  return new Date(text.includes('T') ? text : `${TODAY_KEY}T${text}`).getTime();
}

export function formatTime(instant: number | Date): string {
  return new Date(instant).toTimeString().slice(0, 5);
}

export function createPeriod(start: string, end: string): Period {
  const [startAt, endAt] = [start, end].map((text) => new Date(getInstant(text)).toISOString());
  return { startAt, endAt };
}

/** Returns the default settings with an anchor that precedes every time in the tests. */
export function createSettings(fields: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(getInstant('2026-01-01T12:00')), ...fields };
}

export function createCycleInput({
  now,
  lastLift,
  ...settings
}: Partial<Settings> & { now: string; lastLift?: string }): CycleInput {
  return {
    settings: createSettings(settings),
    lastLiftAt: lastLift ? getInstant(lastLift) : null,
    now: getInstant(now),
  };
}

export function createNewArea(fields: Partial<NewArea> = {}): NewArea {
  return { pointId: 'sacrum', severity: 'mild', openedOn: TODAY_KEY, note: '', ...fields };
}

export function createSkinArea(fields: Partial<SkinArea> = {}): SkinArea {
  return {
    id: 'area-1',
    pointId: 'sacrum',
    severity: 'mild',
    openedOn: '2027-01-04',
    status: fields.resolvedOn ? 'resolved' : 'active',
    resolvedOn: null,
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...fields,
  };
}
