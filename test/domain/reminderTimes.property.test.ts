import * as fc from 'fast-check';

import { getCountdownContent } from '../../src/components/today/ringContent';
import { getCountdown } from '../../src/domain/countdown';
import { canOverrideQuietHours } from '../../src/domain/quietHours';
import { getFollowUpTimes, getReminderTimes } from '../../src/domain/reminderTimes';
import { getPauseChanges, getQuietHoursOverrideChanges } from '../../src/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../../src/domain/time';
import { cycleCaseArbitrary } from '../helpers/cycleArbitraries';
import { createSettings } from '../helpers/domainFixtures';
import { getPropertyOptions } from '../helpers/propertyOptions';
import {
  findRepeatedInstant,
  getWallClockMinute,
  isMinuteInRange,
} from '../helpers/wallClockOracle';

const formatMinuteOfDay = (minuteOfDay) => toIsoString(minuteOfDay * MINUTE_MS).slice(11, 16);

const isInPeriod = (period, instant) =>
  period !== null && instant >= Date.parse(period.startAt) && instant < Date.parse(period.endAt);

function getNow(testCase) {
  const { reference, origin, dayOffset, offsetMs } = testCase;
  const date = new Date(Date.parse(reference.time) + dayOffset * DAY_MS);
  if (origin !== 'reference') date.setHours(0, testCase[`${origin}Minute`]);
  return date.getTime() + offsetMs;
}

function createInput(testCase) {
  const { intervalMin, quietEnabled, anchorAgeMs, liftAgeMs, pause, override } = testCase;
  const now = getNow(testCase);
  const settings = createSettings({
    intervalMin,
    quietEnabled,
    quietStart: formatMinuteOfDay(testCase.quietStartMinute),
    quietEnd: formatMinuteOfDay(testCase.quietEndMinute),
    cycleAnchor: toIsoString(now - anchorAgeMs),
  });
  if (override && canOverrideQuietHours(settings, now - override.ageMs)) {
    const { durationMin, ageMs } = override;
    Object.assign(settings, getQuietHoursOverrideChanges(settings, durationMin, now - ageMs));
  }
  if (pause) Object.assign(settings, getPauseChanges(pause.durationMin, now - pause.ageMs));
  return { settings, lastLiftAt: liftAgeMs === null ? null : now - liftAgeMs, now };
}

function createOracle(testCase, { settings, lastLiftAt }) {
  const { reference, quietEnabled, quietStartMinute, quietEndMinute } = testCase;
  const { pause, quietHoursOverride } = settings;
  const isPauseEnded = pause !== null && lastLiftAt > Date.parse(pause.startAt);
  const isPaused = (instant) => !isPauseEnded && isInPeriod(pause, instant);
  const isQuietOnWallClock = (instant) =>
    quietEnabled &&
    isMinuteInRange(
      getWallClockMinute(reference.timeZone, instant),
      quietStartMinute,
      quietEndMinute,
    );
  const mustBeSilent = (instant) =>
    isPaused(instant) || (isQuietOnWallClock(instant) && !isInPeriod(quietHoursOverride, instant));

  /** A repeated hour can leave quiet hours and re-enter them. The night stays one window. */
  function isBetweenRepeatedQuietTimes(instant) {
    const repeatedAt = findRepeatedInstant(reference.timeZone, instant);
    if (repeatedAt === undefined) return false;
    const shiftMs = Math.abs(repeatedAt - instant);
    return (
      listMinutes(instant - shiftMs, instant).some(isQuietOnWallClock) &&
      listMinutes(instant, instant + shiftMs + 1).some(isQuietOnWallClock)
    );
  }

  const mayBeSilent = (instant) => mustBeSilent(instant) || isBetweenRepeatedQuietTimes(instant);
  return { mustBeSilent, mayBeSilent };
}

/** Returns `startAt` and each later start of a minute before `endAt`. */
function listMinutes(startAt, endAt) {
  const instants = [];
  for (let instant = startAt; instant < endAt; instant += MINUTE_MS - (instant % MINUTE_MS)) {
    instants.push(instant);
  }
  return instants;
}

/** Returns the longest waking time from `startAt` to `endAt` that holds none of `fireTimes`. */
function getLongestWakingGapMs({ mayBeSilent, input }, startAt, endAt, fireTimes) {
  const { pause, quietHoursOverride } = input.settings;
  const periodEnds = [pause, quietHoursOverride].map((period) => Date.parse(period?.endAt));
  const instants = [...listMinutes(startAt, endAt), ...fireTimes, ...periodEnds]
    .filter((instant) => instant >= startAt && instant <= endAt)
    .sort((first, second) => first - second);
  const fireTimeSet = new Set(fireTimes);
  let gapMs = 0;
  let longestGapMs = 0;
  instants.slice(0, -1).forEach((instant, index) => {
    if (fireTimeSet.has(instant)) gapMs = 0;
    gapMs = mayBeSilent(instant) ? 0 : gapMs + instants[index + 1] - instant;
    if (gapMs > longestGapMs) longestGapMs = gapMs;
  });
  return longestGapMs;
}

function assertForAllCycles(runCount, assertCycle) {
  const property = fc.property(cycleCaseArbitrary, (testCase) => {
    setTimeZone(testCase.reference.timeZone);
    const input = createInput(testCase);
    const intervalMs = testCase.intervalMin * MINUTE_MS;
    const reminderTimes = getReminderTimes(input);
    assertCycle({
      ...createOracle(testCase, input),
      input,
      intervalMs,
      reminderTimes,
      followUpTimes: getFollowUpTimes(input.settings, reminderTimes),
      ring: getCountdownContent(getCountdown(input), intervalMs, String),
    });
  });
  fc.assert(property, getPropertyOptions(runCount));
}

it('schedules future, ascending and unique times', () => {
  assertForAllCycles(300, ({ input, reminderTimes, followUpTimes }) => {
    const times = [...reminderTimes, ...followUpTimes];
    const isValid = (time, index) =>
      Number.isInteger(time) && time > (times[index - 1] ?? input.now);
    expect(times.filter(isValid)).toEqual(times);
  });
});

it('schedules nothing in quiet hours or in a pause', () => {
  assertForAllCycles(600, ({ reminderTimes, followUpTimes, mustBeSilent }) => {
    expect([...reminderTimes, ...followUpTimes].filter(mustBeSilent).map(toIsoString)).toEqual([]);
  });
});

it('leaves no waking gap between reminders that exceeds the interval', () => {
  assertForAllCycles(200, (cycle) => {
    const { input, intervalMs, reminderTimes } = cycle;
    const endAt = Math.min(reminderTimes[23] ?? Infinity, input.now + 2 * DAY_MS);
    const gapMs = getLongestWakingGapMs(cycle, input.now, endAt, reminderTimes);
    expect(gapMs).toBeLessThanOrEqual(intervalMs);
  });
});

it('leaves no waking gap between follow-ups that exceeds 2 hours', () => {
  assertForAllCycles(50, (cycle) => {
    const { reminderTimes, followUpTimes } = cycle;
    fc.pre(reminderTimes.length === 24);
    const endAt = Math.min(followUpTimes[23] ?? Infinity, reminderTimes[23] + 2 * DAY_MS);
    const gapMs = getLongestWakingGapMs(cycle, reminderTimes[23], endAt, followUpTimes);
    expect(gapMs).toBeLessThanOrEqual(2 * HOUR_MS);
  });
});

it("names the first reminder in the ring's caption unless a lift is due", () => {
  assertForAllCycles(600, ({ ring, reminderTimes }) => {
    fc.pre(ring.label !== 'Lift overdue' && ring.digits !== '00:00');
    const expectedEnding =
      reminderTimes.length > 0 ? ` at ${reminderTimes[0]}` : 'No reminders scheduled';
    expect(ring.caption).toContain(expectedEnding);
  });
});

it('never shows more than one interval in the ring', () => {
  assertForAllCycles(300, ({ ring, intervalMs }) => {
    fc.pre(ring.label === 'Next lift in');
    const seconds = ring.digits.split(':').reduce((total, part) => total * 60 + Number(part), 0);
    expect(seconds * 1000).toBeLessThanOrEqual(intervalMs);
  });
});

it('shows a grey ring exactly in quiet hours and in a pause', () => {
  assertForAllCycles(600, ({ ring, input, mustBeSilent, mayBeSilent }) => {
    fc.pre(mustBeSilent(input.now) === mayBeSilent(input.now));
    expect(ring.color === 'quiet').toBe(mustBeSilent(input.now));
  });
});
