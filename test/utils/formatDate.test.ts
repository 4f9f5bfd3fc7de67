import {
  formatClockTime,
  formatDateRange,
  formatFullDate,
  formatRelativeDate,
} from '../../src/utils/formatDate';
import { getInstant } from '../helpers/domainFixtures';

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps a calendar date in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect(formatFullDate('2027-01-04')).toBe('4 Jan 2027');
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', '9 Jan'],
  ['2026-12-20', '20 Dec'],
  ['2026-01-08', '8 Jan 2026'],
])('formats %s on 2027-01-08 as %s', (dayKey, expectedText) => {
  expect(formatRelativeDate(dayKey, '2027-01-08')).toBe(expectedText);
});

it.each([
  ['2026-12-02', '2026-12-02', '2 Dec'],
  ['2026-12-03', '2026-12-02', '2 Dec'],
  ['2026-12-06', '2026-12-21', '6–21 Dec'],
  ['2026-12-10', '2027-01-08', '10 Dec – 8 Jan'],
  ['2025-03-01', '2025-04-02', '1 Mar – 2 Apr 2025'],
  ['2026-01-02', '2027-01-08', '2 Jan 2026 – 8 Jan'],
])('formats %s to %s on 2027-01-08 as %s', (firstDayKey, lastDayKey, expectedText) => {
  expect(formatDateRange(firstDayKey, lastDayKey, '2027-01-08')).toBe(expectedText);
});

it.each([
  ['00:00', true, '00:00'],
  ['15:50', true, '15:50'],
  ['00:00', false, '12:00\u00A0AM'],
  ['12:05', false, '12:05\u00A0PM'],
  ['15:50', false, '3:50\u00A0PM'],
])('formats %s with uses24HourClock %s as %s', (time, uses24HourClock, expectedText) => {
  expect(formatClockTime(getInstant(time), uses24HourClock)).toBe(expectedText);
});
