import {
  parseAreaRecord,
  parsePartition,
  parseSettings,
} from '../../../src/services/storage/parsers';
import { createSettings } from '../../helpers/domainFixtures';
import { getVersion1Value, VERSION_1_ENTRIES } from '../../helpers/version1Entries';

const listPrefixes = (json) =>
  Array.from({ length: json.length }, (_, length) => json.slice(0, length));

/** Returns the members of `records` whose whole JSON text is in `prefix`. */
const listCompleteRecords = (records, prefix) =>
  records.filter((record) => prefix.includes(JSON.stringify(record).replace(/}+$/, '')));

describe('a value truncated at any length', () => {
  it.each([
    ['lifts', 'sitwell:lifts:2027-01-08'],
    ['skinChecks', 'sitwell:skinChecks:2027-01-07'],
  ])('is invalid and keeps exactly its complete %s', (collection, key) => {
    for (const prefix of listPrefixes(VERSION_1_ENTRIES[key])) {
      const value = listCompleteRecords(getVersion1Value(key), prefix);
      expect(parsePartition(collection, prefix)).toEqual({ isValid: false, value });
    }
  });

  it('is invalid and keeps exactly its complete notes', () => {
    const { notes } = getVersion1Value('sitwell:area:area-1');
    for (const prefix of listPrefixes(VERSION_1_ENTRIES['sitwell:area:area-1'])) {
      const { isValid, value } = parseAreaRecord('area-1', prefix);
      expect([isValid, value?.notes ?? []]).toEqual([false, listCompleteRecords(notes, prefix)]);
    }
  });

  it('is invalid and never reads a dailyGoal of 120 as 1 or 12', () => {
    for (const prefix of listPrefixes(VERSION_1_ENTRIES['sitwell:settings'])) {
      const dailyGoal = prefix.includes('"dailyGoal":120,') ? 120 : 30;
      const result = parseSettings(prefix, createSettings());
      expect(result).toMatchObject({ isValid: false, value: { dailyGoal } });
    }
  });
});

describe('parseSettings', () => {
  it.each([
    ['intervalMin', 0, 30],
    ['intervalMin', '20', 30],
    ['dailyGoal', 201, 30],
    ['dailyGoal', 2.5, 30],
    ['quietStart', '24:00', '22:00'],
    ['quietStart', '۲۲:۰۰', '22:00'],
    ['quietEnd', '7:00', '07:00'],
    ['quietEnd', '06:45:00', '07:00'],
    ['sound', 'false', true],
    ['pause', { startAt: 'soon' }, null],
    ['cycleAnchor', undefined, '2026-01-01T12:00:00.000Z'],
  ])('replaces only %s when it is %j', (name, storedValue, expectedValue) => {
    const settings = getVersion1Value('sitwell:settings');
    const json = JSON.stringify({ ...settings, [name]: storedValue });
    expect(parseSettings(json, createSettings())).toEqual({
      isValid: false,
      value: { ...settings, [name]: expectedValue },
    });
  });
});

describe('parseAreaRecord', () => {
  const { area, notes } = getVersion1Value('sitwell:area:area-1');
  const parseWithFields = (fields) =>
    parseAreaRecord('area-1', JSON.stringify({ area: { ...area, ...fields }, notes }));

  it.each([
    [{ id: 7 }, {}],
    [{ id: 'area-2' }, {}],
    [{ status: 'open' }, {}],
    [{ status: 'resolved' }, {}],
    [{ resolvedOn: 'never' }, {}],
    [
      { status: null, resolvedOn: '2027-01-07' },
      { status: 'resolved', resolvedOn: '2027-01-07' },
    ],
    [{ createdAt: 5 }, { createdAt: '2027-01-03T00:00:00.000Z' }],
    [{ updatedAt: undefined }, { updatedAt: '2027-01-04T08:00:00.000Z' }],
  ])('recovers the area and its notes from %j', (fields, expectedFields) => {
    expect(parseWithFields(fields)).toEqual({
      isValid: false,
      value: { area: { ...area, ...expectedFields }, notes },
    });
  });

  it.each([{ pointId: 'nose' }, { severity: 4 }, { openedOn: '2027-02-30' }])(
    'returns null for %j',
    (fields) => {
      expect(parseWithFields(fields)).toEqual({ isValid: false, value: null });
    },
  );

  it('keeps the notes on both sides of a mistyped one', () => {
    const json = JSON.stringify({ area, notes: [notes[0], { text: 5 }, notes[1]] });
    expect(parseAreaRecord('area-1', json)).toEqual({ isValid: false, value: { area, notes } });
  });
});

it('keeps the lifts on both sides of a mistyped one', () => {
  const lifts = getVersion1Value('sitwell:lifts:2027-01-08');
  const json = JSON.stringify([lifts[0], null, { ...lifts[0], at: 'noon' }, lifts[1]]);
  expect(parsePartition('lifts', json)).toEqual({ isValid: false, value: lifts });
});
