import { type AreaRecord, SEVERITIES, type Severity, type SkinArea } from './records';
import { countDaysBetween } from './time';

export function getDaysOpen(area: SkinArea, todayKey: string): number {
  return Math.max(1, countDaysBetween(area.openedOn, area.resolvedOn ?? todayKey) + 1);
}

function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

function compareIsoStrings(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Returns the active areas, highest severity first and then longest open first. */
export function listActiveAreas(areas: SkinArea[]): SkinArea[] {
  return areas
    .filter((area) => area.status === 'active')
    .sort(
      (first, second) =>
        compareSeverities(second.severity, first.severity) ||
        compareIsoStrings(first.openedOn, second.openedOn) ||
        compareIsoStrings(first.createdAt, second.createdAt),
    );
}

/** Returns the resolved areas, most recently resolved first. */
export function listResolvedAreas(areas: SkinArea[]): SkinArea[] {
  const getEndDayKey = (area: SkinArea) => area.resolvedOn ?? area.openedOn;
  return areas
    .filter((area) => area.status === 'resolved')
    .sort(
      (first, second) =>
        compareIsoStrings(getEndDayKey(second), getEndDayKey(first)) ||
        compareIsoStrings(second.updatedAt, first.updatedAt),
    );
}

export function getInitialSeverity({ area, notes }: AreaRecord): Severity {
  return notes.find((note) => note.severityChange)?.severityChange?.from ?? area.severity;
}

/** Returns the highest severity that the area has ever had. */
export function getPeakSeverity({ area, notes }: AreaRecord): Severity {
  return notes
    .flatMap(({ severityChange: change }) => (change ? [change.from, change.to] : []))
    .reduce((peak, next) => (compareSeverities(next, peak) > 0 ? next : peak), area.severity);
}

/** Returns the latest day to which `openedOn` can be corrected. */
export function getLatestOpenedOn(area: SkinArea, todayKey: string): string {
  const endDayKey = area.resolvedOn ?? todayKey;
  // After a westward zone change, the stored `openedOn` can be later than today.
  return area.openedOn > endDayKey ? area.openedOn : endDayKey;
}
