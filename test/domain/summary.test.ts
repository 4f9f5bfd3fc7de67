import { calculateSummaryTotals, listAreasOpenSince } from '../../src/domain/summary';
import { createSkinArea } from '../helpers/domainFixtures';

const createDay = (liftCount, fields = {}) => ({
  dayKey: '2027-01-08',
  liftCount,
  hasSkinCheck: false,
  isBeforeFirstLaunch: false,
  ...fields,
});

it('averages over days without lifts too', () => {
  expect(calculateSummaryTotals([createDay(15), createDay(0)], 30).averageLiftCount).toBe(7.5);
});

it.each([
  ['before the first launch', createDay(0, { isBeforeFirstLaunch: true })],
  ['with an unknown count', createDay(null)],
])('excludes a day %s from the average', (_title, excludedDay) => {
  const totals = calculateSummaryTotals([excludedDay, createDay(20)], 30);
  expect(totals).toMatchObject({ averagedDayCount: 1, averageLiftCount: 20 });
});

it('averages 0 when no day has a count', () => {
  expect(calculateSummaryTotals([createDay(null)], 30).averageLiftCount).toBe(0);
});

it('counts the days at or above dailyGoal', () => {
  const days = [createDay(29), createDay(30), createDay(31)];
  expect(calculateSummaryTotals(days, 30).goalDayCount).toBe(2);
});

it('counts a skin check on a day with an unknown lift count', () => {
  const days = [createDay(null, { hasSkinCheck: true }), createDay(3)];
  expect(calculateSummaryTotals(days, 30).skinCheckDayCount).toBe(1);
});

it('lists the areas that were open in the period, active ones first', () => {
  const areas = [
    createSkinArea({ id: 'resolved before', resolvedOn: '2027-01-05' }),
    createSkinArea({ id: 'resolved on the first day', resolvedOn: '2027-01-06' }),
    createSkinArea({ id: 'active', openedOn: '2020-01-01' }),
  ];
  const ids = listAreasOpenSince(areas, '2027-01-06').map(({ id }) => id);
  expect(ids).toEqual(['active', 'resolved on the first day']);
});
