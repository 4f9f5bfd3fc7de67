import {
  canOverrideQuietHours,
  createQuietHoursOverride,
  getQuietHoursOverrideUntil,
  getUpcomingQuietWindow,
  isQuietTime,
  isQuietTimeOfDay,
} from '../../src/domain/quietHours';
import { createPeriod, createSettings, getInstant } from '../helpers/domainFixtures';

describe('quiet hours', () => {
  it.each([
    ['22:00', '07:00', '21:59', false],
    ['22:00', '07:00', '22:00', true],
    ['22:00', '07:00', '00:00', true],
    ['22:00', '07:00', '06:59', true],
    ['22:00', '07:00', '07:00', false],
    ['09:00', '17:00', '08:59', false],
    ['09:00', '17:00', '09:00', true],
    ['09:00', '17:00', '17:00', false],
    ['00:00', '07:00', '23:59', false],
    ['00:00', '07:00', '00:00', true],
    ['22:00', '00:00', '23:59', true],
    ['22:00', '00:00', '00:00', false],
    ['07:00', '07:00', '07:00', false],
  ])('from %s to %s include %s: %s', (quietStart, quietEnd, timeOfDay, expected) => {
    const settings = createSettings({ quietStart, quietEnd });
    expect(isQuietTimeOfDay(settings, timeOfDay)).toBe(expected);
    expect(isQuietTime(settings, getInstant(timeOfDay))).toBe(expected);
  });

  it('include no time when quietEnabled is false', () => {
    expect(isQuietTime(createSettings({ quietEnabled: false }), getInstant('23:00'))).toBe(false);
  });
});

describe('getUpcomingQuietWindow across a transition', () => {
  it.each([
    ['Europe/Berlin', '22:00', '07:00', '2027-03-27T21:00Z', '2027-03-28T05:00Z'],
    ['Europe/Berlin', '22:00', '07:00', '2027-10-30T20:00Z', '2027-10-31T06:00Z'],
    ['Europe/Berlin', '02:30', '07:00', '2027-03-28T01:00Z', '2027-03-28T05:00Z'],
    ['Europe/Berlin', '22:00', '02:30', '2027-10-30T20:00Z', '2027-10-31T01:30Z'],
    ['Europe/Berlin', '22:00', '02:00', '2027-10-30T20:00Z', '2027-10-31T00:00Z'],
    ['America/Havana', '00:00', '07:00', '2027-03-14T05:00Z', '2027-03-14T11:00Z'],
    ['Australia/Lord_Howe', '22:00', '07:00', '2027-10-02T11:30Z', '2027-10-02T20:00Z'],
  ])('in %s, %s to %s lasts from %s to %s', (timeZone, quietStart, quietEnd, start, end) => {
    setTimeZone(timeZone);
    const settings = createSettings({ quietStart, quietEnd });
    expect(getUpcomingQuietWindow(settings, getInstant(start) - 1)).toEqual({
      startAt: getInstant(start),
      endAt: getInstant(end),
    });
  });
});

describe('quiet-hours override', () => {
  const quietHoursOverride = createPeriod('21:30', '23:30');

  it.each([
    ['20:59:59', false],
    ['21:00', true],
    ['23:00', true],
    ['06:59', true],
    ['07:00', false],
  ])('is offered at %s: %s', (now, expected) => {
    expect(canOverrideQuietHours(createSettings(), getInstant(now))).toBe(expected);
  });

  it('is not offered when quiet hours are off', () => {
    const settings = createSettings({ quietEnabled: false });
    expect(canOverrideQuietHours(settings, getInstant('23:00'))).toBe(false);
  });

  it.each([
    ['21:30', 60, '22:30:59.999'],
    ['23:10', 120, '2027-01-09T01:10:59.999'],
    ['05:00', 240, '07:00'],
  ])('chosen at %s for %d minutes ends at %s', (now, durationMin, expectedEnd) => {
    const override = createQuietHoursOverride(createSettings(), durationMin, getInstant(now));
    expect(override).toEqual(createPeriod(now, expectedEnd));
  });

  it.each([
    ['2027-01-07T22:30', true],
    ['2027-01-08T22:30', false],
    ['2027-01-08T23:30', true],
    ['2027-01-09T22:30', true],
  ])('shortens only its own night, so isQuietTime at %s is %s', (time, expected) => {
    expect(isQuietTime(createSettings({ quietHoursOverride }), getInstant(time))).toBe(expected);
  });

  it('is in effect until its end', () => {
    const settings = createSettings({ quietHoursOverride });
    expect(getQuietHoursOverrideUntil(settings, getInstant('23:29'))).toBe(getInstant('23:30'));
    expect(getQuietHoursOverrideUntil(settings, getInstant('23:30'))).toBeNull();
  });
});
