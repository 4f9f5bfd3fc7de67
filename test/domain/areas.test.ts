import {
  getDaysOpen,
  getInitialSeverity,
  getPeakSeverity,
  listActiveAreas,
  listResolvedAreas,
} from '../../src/domain/areas';
import { createSkinArea } from '../helpers/domainFixtures';

const listIds = (areas) => areas.map(({ id }) => id);

describe('getDaysOpen', () => {
  it.each([
    ['2027-01-08', null, '2027-01-08', 1],
    ['2027-01-04', null, '2027-01-08', 5],
    ['2027-01-04', '2027-01-05', '2027-01-08', 2],
    ['2027-03-26', null, '2027-03-30', 5],
    ['2027-10-29', null, '2027-11-02', 5],
    ['2027-04-12', null, '2027-04-11', 1],
    ['2027-04-12', '2027-04-11', '2027-04-20', 1],
  ])('opened %s, resolved %s, on %s is %d', (openedOn, resolvedOn, todayKey, expectedDayCount) => {
    setTimeZone('Europe/Berlin');
    expect(getDaysOpen(createSkinArea({ openedOn, resolvedOn }), todayKey)).toBe(expectedDayCount);
  });
});

describe('area lists', () => {
  const areas = [
    createSkinArea({ id: 'watch', severity: 'watch' }),
    createSkinArea({ id: 'newer mild', openedOn: '2027-01-07' }),
    createSkinArea({ id: 'resolved first', severity: 'severe', resolvedOn: '2027-01-05' }),
    createSkinArea({ id: 'severe', severity: 'severe' }),
    createSkinArea({ id: 'older mild', openedOn: '2027-01-01' }),
    createSkinArea({ id: 'resolved last', resolvedOn: '2027-01-07' }),
    createSkinArea({ id: 'moderate', severity: 'moderate' }),
  ];

  it('sort active areas by severity, then by age', () => {
    const expectedIds = ['severe', 'moderate', 'older mild', 'newer mild', 'watch'];
    expect(listIds(listActiveAreas(areas))).toEqual(expectedIds);
  });

  it('sort resolved areas by resolvedOn, latest first', () => {
    expect(listIds(listResolvedAreas(areas))).toEqual(['resolved last', 'resolved first']);
  });
});

describe('severity history', () => {
  const createRecord = (severity, severityChanges) => ({
    area: createSkinArea({ severity }),
    notes: severityChanges.map((severityChange) => ({ severityChange })),
  });
  const improvedRecord = createRecord('watch', [
    null,
    { from: 'mild', to: 'severe' },
    { from: 'severe', to: 'watch' },
  ]);

  it('starts at the level before the first change', () => {
    expect(getInitialSeverity(improvedRecord)).toBe('mild');
  });

  it('peaks at an earlier level', () => {
    expect(getPeakSeverity(improvedRecord)).toBe('severe');
  });

  it('starts and peaks at the current level when nothing changed', () => {
    const record = createRecord('moderate', [null]);
    expect([getInitialSeverity(record), getPeakSeverity(record)]).toEqual(['moderate', 'moderate']);
  });

  it('keeps the peak when a repair removed the later note', () => {
    const record = createRecord('watch', [{ from: 'mild', to: 'severe' }]);
    expect(getPeakSeverity(record)).toBe('severe');
  });
});
