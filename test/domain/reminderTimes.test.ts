import {
  getFollowUpTimes,
  getNextReminderAt,
  getReminderTimes,
} from '../../src/domain/reminderTimes';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  createCycleInput,
  createPeriod,
  createSettings,
  formatTime,
  getInstant,
} from '../helpers/domainFixtures';

function listFirstTimes(fields, count = 3) {
  return getReminderTimes(createCycleInput(fields)).slice(0, count).map(formatTime);
}

describe('getReminderTimes', () => {
  it.each([
    [10, ['10:10', '10:20', '10:30']],
    [15, ['10:15', '10:30', '10:45']],
    [20, ['10:20', '10:40', '11:00']],
    [30, ['10:30', '11:00', '11:30']],
    [45, ['10:45', '11:30', '12:15']],
    [60, ['11:00', '12:00', '13:00']],
    [120, ['12:00', '14:00', '16:00']],
  ])('spaces reminders by intervalMin %d', (intervalMin, expectedTimes) => {
    expect(listFirstTimes({ now: '10:00', lastLift: '10:00', intervalMin })).toEqual(expectedTimes);
  });

  it.each(['21:40', '06:50'])('starts at 07:30 after a lift at %s', (time) => {
    expect(listFirstTimes({ now: time, lastLift: time })).toEqual(['07:30', '08:00', '08:30']);
  });

  it('omits a reminder at exactly quietStart', () => {
    expect(listFirstTimes({ now: '21:00', lastLift: '21:00' }, 2)).toEqual(['21:30', '07:30']);
  });

  it('restarts the series at the end of quiet hours', () => {
    expect(listFirstTimes({ now: '21:13', lastLift: '21:13' }, 2)).toEqual(['21:43', '07:30']);
  });

  it('restarts the series after quiet hours that are shorter than the interval', () => {
    const fields = { now: '12:50', lastLift: '12:50', quietStart: '13:00', quietEnd: '13:10' };
    expect(listFirstTimes(fields)).toEqual(['13:40', '14:10', '14:40']);
  });

  it('returns 24 future times when the lift is 4 hours overdue', () => {
    const times = getReminderTimes(
      createCycleInput({ now: '11:30', lastLift: '2027-01-07T21:00' }),
    );
    expect(times).toHaveLength(24);
    expect([times[0], times[23]]).toEqual([getInstant('12:00'), getInstant('2027-01-09T09:00')]);
  });

  it('keeps the phase of a lift that is months overdue with quiet hours off', () => {
    const fields = { now: '11:30', lastLift: '2026-11-01T09:07', quietEnabled: false };
    expect(listFirstTimes(fields)).toEqual(['11:37', '12:07', '12:37']);
  });

  it('starts one interval after a pause', () => {
    const pause = createPeriod('14:10', '16:10');
    expect(listFirstTimes({ now: '14:10', pause })).toEqual(['16:40', '17:10', '17:40']);
  });

  it('starts in the morning when a pause ends in quiet hours', () => {
    const pause = createPeriod('21:00', '23:00');
    expect(listFirstTimes({ now: '21:00', pause }, 1)).toEqual(['07:30']);
  });

  it('starts after a pause that outlasts quiet hours', () => {
    const pause = createPeriod('06:15', '08:15');
    expect(listFirstTimes({ now: '06:15', pause }, 1)).toEqual(['08:45']);
  });

  it('returns no time when the waking time equals the interval', () => {
    expect(listFirstTimes({ now: '06:00', quietStart: '07:30' })).toEqual([]);
  });

  it('starts at 05:30Z after the Berlin night that loses an hour', () => {
    setTimeZone('Europe/Berlin');
    const input = createCycleInput({ now: '2027-03-27T21:50', lastLift: '2027-03-27T21:50' });
    expect(getReminderTimes(input)[0]).toBe(getInstant('2027-03-28T05:30Z'));
  });

  it('restarts at the transition when quietEnd is skipped', () => {
    setTimeZone('Europe/Berlin');
    const fields = { now: '2027-03-27T23:00', quietEnd: '02:30' };
    expect(listFirstTimes(fields)).toEqual(['03:30', '04:00', '04:30']);
  });
});

describe('getNextReminderAt', () => {
  it('finds a reminder 10 days ahead, on the only day whose waking time exceeds the interval', () => {
    const fields = { now: '2027-10-21T12:00', quietStart: '02:30', quietEnd: '00:30' };
    const input = createCycleInput({ ...fields, intervalMin: 120 });
    expect(getNextReminderAt(input)).toBe(getInstant('2027-10-31T01:30Z'));
  });
});

describe('getFollowUpTimes', () => {
  it('follows the last reminder every 2 hours, outside quiet hours', () => {
    const times = getFollowUpTimes(createSettings(), [getInstant('15:30'), getInstant('16:00')]);
    expect(times).toHaveLength(24);
    expect(times.slice(0, 4).map(formatTime)).toEqual(['18:00', '20:00', '07:30', '09:30']);
  });

  it('returns no time when there is no reminder', () => {
    expect(getFollowUpTimes(createSettings(), [])).toEqual([]);
  });

  it.each([10, 15, 20, 30, 45, 60, 120])(
    'lasts over 72 hours from every minute of the day at intervalMin %d',
    (intervalMin) => {
      const settings = createSettings({ intervalMin });
      const durationsMs = Array.from({ length: 1440 }, (_, minuteOfDay) => {
        // The following night is an hour short.
        const now = getInstant('2027-03-27T00:00') + minuteOfDay * MINUTE_MS;
        const reminderTimes = getReminderTimes({ settings, lastLiftAt: now, now });
        return getFollowUpTimes(settings, reminderTimes).at(-1) - now;
      });
      expect(Math.min(...durationsMs) / HOUR_MS).toBeGreaterThan(72);
    },
  );
});
