import { POINT_IDS, SEVERITIES } from '../../src/domain/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  createAreaHistory,
  createLift,
  createResolveChange,
  createSkinCheck,
  type StoreContents,
} from './records';

const LIFTS_PER_DAY = 90;
const SKIN_CHECKS_PER_DAY = 2;
const AREAS_PER_YEAR = 20;
const NOTES_PER_AREA = 10;
const ACTIVE_AREA_COUNT = 3;
const NOTE_TEXT = 'About the size of a coin and lighter than yesterday. Stayed off it after lunch.';

/** Returns `dayCount` days of use at the shortest interval, ending just before `now`. */
export function createLongTermContents(now: number, dayCount: number) {
  const lifts = Array.from({ length: dayCount * LIFTS_PER_DAY }, (_, index) => {
    const ageMs =
      Math.floor(index / LIFTS_PER_DAY) * DAY_MS + ((index % LIFTS_PER_DAY) * 10 + 5) * MINUTE_MS;
    return createLift(now - ageMs, index % 40 === 7 ? 'Forward lean for two minutes' : null);
  });
  const skinChecks = Array.from({ length: dayCount * SKIN_CHECKS_PER_DAY }, (_, index) =>
    createSkinCheck(now - HOUR_MS - (index * DAY_MS) / SKIN_CHECKS_PER_DAY),
  );
  const areas = Array.from({ length: Math.ceil((dayCount * AREAS_PER_YEAR) / 365) }, (_, index) => {
    const createdAt = now - (6 + (index * 365) / AREAS_PER_YEAR) * DAY_MS;
    const resolvedAt = createdAt + 6 * DAY_MS;
    const fields = {
      pointId: POINT_IDS[index % POINT_IDS.length],
      severity: SEVERITIES[index % SEVERITIES.length],
    };
    const notes = Array.from({ length: NOTES_PER_AREA }, (_note, noteIndex) => ({
      at: createdAt + noteIndex * 12 * HOUR_MS,
      text: NOTE_TEXT,
    }));
    const resolution = index < ACTIVE_AREA_COUNT ? [] : [createResolveChange(resolvedAt)];
    return createAreaHistory(createdAt, fields, [...notes, ...resolution]);
  });
  return {
    installedAt: now - dayCount * DAY_MS,
    settings: { intervalMin: 10 },
    lifts: lifts.reverse(),
    skinChecks: skinChecks.reverse(),
    areas,
  } satisfies StoreContents;
}
