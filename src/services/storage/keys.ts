import type { LiftEvent, SkinCheck } from '../../domain/records';
import { addDaysToDayKey, DAY_MS, getDayKey, parseDayKey, toIsoString } from '../../domain/time';

export const STORAGE_VERSION = 1;

export const KEY_PREFIX = 'sitwell:';
export const VERSION_KEY = `${KEY_PREFIX}version`;
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const AREA_KEY_PREFIX = `${KEY_PREFIX}area:`;

/** The collections that are stored as one partition per UTC day, and their record types. */
export interface CollectionRecords {
  lifts: LiftEvent;
  skinChecks: SkinCheck;
}
export type Collection = keyof CollectionRecords;

export function getAreaKey(areaId: string): string {
  return AREA_KEY_PREFIX + areaId;
}

export function getPartitionKey(collection: Collection, utcDay: string): string {
  return `${KEY_PREFIX}${collection}:${utcDay}`;
}

/** Returns the "YYYY-MM-DD" UTC date that identifies the partition of `instant`. */
export function getUtcDay(instant: number): string {
  return toIsoString(instant).slice(0, 10);
}

function isUtcDay(text: string): boolean {
  return text.length === 'YYYY-MM-DD'.length && !Number.isNaN(Date.parse(text));
}

/** Returns the UTC days of the partitions of `collection` among `keys`, newest first. */
export function listUtcDays(keys: readonly string[], collection: Collection): string[] {
  const prefix = getPartitionKey(collection, '');
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .filter(isUtcDay)
    .sort()
    .reverse();
}

/** Returns the members of `utcDays` that overlap the `dayCount` local days up to `lastDayKey`. */
export function filterUtcDays(utcDays: string[], lastDayKey: string, dayCount: number): string[] {
  const startAt = parseDayKey(addDaysToDayKey(lastDayKey, 1 - dayCount)).getTime();
  const endAt = parseDayKey(addDaysToDayKey(lastDayKey, 1)).getTime();
  const firstUtcDay = getUtcDay(startAt);
  const lastUtcDay = getUtcDay(endAt - 1);
  return utcDays.filter((utcDay) => utcDay >= firstUtcDay && utcDay <= lastUtcDay);
}

/** Returns the local days that contain the start, the middle and the end of `utcDay`. */
export function getLocalDayKeys(utcDay: string): { first: string; middle: string; last: string } {
  const startAt = Date.parse(utcDay);
  return {
    first: getDayKey(startAt),
    middle: getDayKey(startAt + DAY_MS / 2),
    last: getDayKey(startAt + DAY_MS - 1),
  };
}
