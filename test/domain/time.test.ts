import {
  addDaysToDayKey,
  getDayKey,
  getTimeOfDay,
  listDayKeys,
  parseTimeOfDay,
} from '../../src/domain/time';

it.each([
  ['America/New_York', '2027-01-09T01:25:00.000Z', '2027-01-08'],
  ['Asia/Kathmandu', '2027-01-08T18:14:59.999Z', '2027-01-08'],
  ['Asia/Kathmandu', '2027-01-08T18:15:00.000Z', '2027-01-09'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00.000Z', '2027-01-01'],
])('getDayKey in %s at %s is %s', (timeZone, time, expectedDayKey) => {
  setTimeZone(timeZone);
  expect(getDayKey(Date.parse(time))).toBe(expectedDayKey);
});

it('lists each day once across a day without a midnight', () => {
  setTimeZone('America/Havana');
  expect(listDayKeys('2027-03-15', 3)).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-10-31', 1, '2027-11-01'],
])('addDaysToDayKey(%s, %d) is %s', (dayKey, dayCount, expectedDayKey) => {
  expect(addDaysToDayKey(dayKey, dayCount)).toBe(expectedDayKey);
});

it.each([
  ['12:00 AM', '00:00'],
  ['12:00 PM', '12:00'],
  ['7:05 AM', '07:05'],
])('stores a picked %s as %s', (pickedTime, expectedTimeOfDay) => {
  expect(getTimeOfDay(new Date(`January 8, 2027 ${pickedTime}`))).toBe(expectedTimeOfDay);
});

it('round-trips 02:30 through parseTimeOfDay on the day that skips it', () => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: Date.parse('2027-03-28T10:00Z') });
  const timeOfDay = getTimeOfDay(parseTimeOfDay('02:30'));
  jest.useRealTimers();
  expect(timeOfDay).toBe('02:30');
});
