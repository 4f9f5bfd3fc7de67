import {
  formatCountdown,
  formatHoldDuration,
  formatInterval,
  formatMinutesInWords,
} from '../../src/utils/formatDuration';

it.each([
  [0, '00:00'],
  [59, '00:59'],
  [600, '10:00'],
  [3600, '60:00'],
  [3601, '1:00:01'],
  [7200, '2:00:00'],
  [360_000, '100:00:00'],
])('formatCountdown(%d) is %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});

it('formats intervals in minutes or hours', () => {
  expect([45, 60, 120].map(formatInterval)).toEqual(['45 min', '1 hour', '2 hours']);
});

it('formats holds in seconds or minutes', () => {
  expect([30, 60, 180].map(formatHoldDuration)).toEqual(['30 sec', '1 min', '3 min']);
});

it.each([
  [0, '0 minutes'],
  [1, '1 minute'],
  [60, '1 hour'],
  [61, '1 hour 1 minute'],
  [120, '2 hours'],
])('formatMinutesInWords(%d) is %s', (totalMinutes, expectedText) => {
  expect(formatMinutesInWords(totalMinutes)).toBe(expectedText);
});
