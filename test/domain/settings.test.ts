import { getReminderTimes } from '../../src/domain/reminderTimes';
import {
  applySettingsChanges,
  createDefaultSettings,
  getClockCorrectionChanges,
  getQuietHoursOverrideChanges,
  isWakingTimeTooShort,
  needsClockCorrection,
} from '../../src/domain/settings';
import { createPeriod, createSettings, formatTime, getInstant } from '../helpers/domainFixtures';

const NOW = getInstant('10:25');

it('defaults to 30 minutes, with quiet hours, sound and vibration on and the extras off', () => {
  expect(createDefaultSettings(NOW)).toMatchObject({
    intervalMin: 30,
    dailyGoal: 30,
    quietEnabled: true,
    quietStart: '22:00',
    quietEnd: '07:00',
    sound: true,
    vibrate: true,
    disclaimerAcceptedAt: null,
    holdDurationSeconds: null,
    morningCheckEnabled: false,
    eveningCheckEnabled: false,
  });
});

describe('applySettingsChanges', () => {
  it('moves cycleAnchor when intervalMin changes', () => {
    const { cycleAnchor } = applySettingsChanges(createSettings(), { intervalMin: 10 }, NOW);
    expect(cycleAnchor).toBe('2027-01-08T10:25:00.000Z');
  });

  it.each([{ intervalMin: 30 }, { sound: false }, { quietEnd: '08:00' }])(
    'keeps cycleAnchor for %j',
    (changes) => {
      const { cycleAnchor } = applySettingsChanges(createSettings(), changes, NOW);
      expect(cycleAnchor).toBe('2026-01-01T12:00:00.000Z');
    },
  );

  it.each([
    [{ intervalMin: 10 }, 90],
    [{ quietEnabled: false }, 48],
    [{ quietEnd: '08:00' }, 28],
  ])('recalculates a default goal for %j', (changes, expectedGoal) => {
    expect(applySettingsChanges(createSettings(), changes, NOW).dailyGoal).toBe(expectedGoal);
  });

  it.each([{ quietEnabled: false }, { quietEnd: '05:00' }])(
    'moves cycleAnchor when %j ends the current quiet hours',
    (changes) => {
      const { cycleAnchor } = applySettingsChanges(createSettings(), changes, getInstant('05:40'));
      expect(cycleAnchor).toBe('2027-01-08T05:40:00.000Z');
    },
  );

  it('keeps a custom goal', () => {
    const settings = createSettings({ dailyGoal: 12, isDailyGoalCustom: true });
    expect(applySettingsChanges(settings, { intervalMin: 10 }, NOW).dailyGoal).toBe(12);
  });

  it('restores the default goal when isDailyGoalCustom is cleared', () => {
    const settings = createSettings({ dailyGoal: 12, isDailyGoalCustom: true });
    expect(applySettingsChanges(settings, { isDailyGoalCustom: false }, NOW).dailyGoal).toBe(30);
  });

  it('drops the override when quiet hours are turned off', () => {
    const settings = createSettings({ quietHoursOverride: createPeriod('21:30', '23:30') });
    const result = applySettingsChanges(settings, { quietEnabled: false }, getInstant('22:00'));
    expect(result.quietHoursOverride).toBeNull();
  });
});

describe('getQuietHoursOverrideChanges', () => {
  function listTimesAfterOverride(time, durationMin, fields = {}) {
    const now = getInstant(time);
    const previous = createSettings(fields);
    const settings = { ...previous, ...getQuietHoursOverrideChanges(previous, durationMin, now) };
    return getReminderTimes({ settings, lastLiftAt: getInstant('21:20'), now }, 4).map(formatTime);
  }

  it('keeps the running countdown before quiet hours', () => {
    expect(listTimesAfterOverride('21:30', 60)).toEqual(['21:50', '22:20', '07:30', '08:00']);
  });

  it('starts the countdown from now during quiet hours', () => {
    expect(listTimesAfterOverride('23:05', 120)).toEqual(['23:35', '00:05', '00:35', '01:05']);
  });

  it('ends a pause during quiet hours', () => {
    const times = listTimesAfterOverride('22:15', 60, { pause: createPeriod('21:45', '23:45') });
    expect(times[0]).toBe('22:45');
  });

  it('keeps the running countdown when it replaces an override', () => {
    const quietHoursOverride = createPeriod('21:30', '22:30');
    const times = listTimesAfterOverride('22:25', 60, { quietHoursOverride });
    expect(times).toEqual(['22:50', '23:20', '07:30', '08:00']);
  });

  it('continues into the day without a gap when it reaches quietEnd', () => {
    const times = listTimesAfterOverride('2027-01-09T06:10', 60);
    expect(times).toEqual(['06:40', '07:10', '07:40', '08:10']);
  });
});

describe('clock correction', () => {
  it.each([
    [{ cycleAnchor: '2027-01-08T10:25:00.001Z' }, { cycleAnchor: '2027-01-08T10:25:00.000Z' }],
    [{ pause: createPeriod('15:00', '16:00') }, { pause: null }],
    [{ quietHoursOverride: createPeriod('21:30', '22:30') }, { quietHoursOverride: null }],
  ])('replaces the future value in %j', (fields, expectedChanges) => {
    expect(getClockCorrectionChanges(createSettings(fields), NOW)).toEqual(expectedChanges);
  });

  it('is not needed for values that equal now', () => {
    const settings = { ...createDefaultSettings(NOW), pause: createPeriod('10:25', '11:25') };
    expect(needsClockCorrection(settings, NOW)).toBe(false);
  });
});

it.each([
  [{ quietStart: '07:30' }, true],
  [{ quietStart: '07:31' }, false],
  [{ quietStart: '09:00', intervalMin: 120 }, true],
  [{ quietStart: '07:10', quietEnabled: false }, false],
])('isWakingTimeTooShort for %j is %s', (fields, expected) => {
  expect(isWakingTimeTooShort(createSettings(fields))).toBe(expected);
});
