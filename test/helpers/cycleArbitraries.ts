import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';

/** The offset transitions of each zone in 2027, or a local midnight for a zone without any. */
const REFERENCE_TIMES = {
  'Europe/London': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Europe/Berlin': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'America/New_York': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'],
  'America/St_Johns': ['2027-03-14T05:30Z', '2027-11-07T04:30Z'],
  'America/Havana': ['2027-03-14T05:00Z', '2027-11-07T05:00Z'],
  'America/Santiago': ['2027-04-04T03:00Z', '2027-09-05T04:00Z'],
  'America/Nuuk': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Australia/Lord_Howe': ['2027-04-03T15:00Z', '2027-10-02T15:30Z'],
  'Pacific/Chatham': ['2027-04-03T14:00Z', '2027-09-25T14:00Z'],
  'Antarctica/Troll': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Asia/Kolkata': ['2026-12-31T18:30Z'],
  'Asia/Kathmandu': ['2028-02-28T18:15Z'],
  'Pacific/Kiritimati': ['2027-06-01T10:00Z'],
};

const referenceArbitrary = fc.constantFrom(
  ...Object.entries(REFERENCE_TIMES).flatMap(([timeZone, times]) =>
    times.map((time) => ({ timeZone, time })),
  ),
);

/** Favours the quarter hours from 22:30 to 04:00, which include every transition's edges. */
const minuteOfDayArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.nat(22).map((index) => (1350 + index * 15) % 1440) },
  { weight: 1, arbitrary: fc.constantFrom(0, 420, 1320, 1439) },
  { weight: 1, arbitrary: fc.nat(1439) },
);

const ageMsArbitrary = fc.oneof(
  fc.nat(24).map((index) => index * 5 * MINUTE_MS),
  fc.nat(5 * HOUR_MS),
  fc.nat(3 * DAY_MS),
);

function createPeriodArbitrary(durationsMin: number[]) {
  const period = fc.record({
    ageMs: ageMsArbitrary,
    durationMin: fc.constantFrom(...durationsMin),
  });
  return fc.option(period, { freq: 2 });
}

/** Generates settings and events as offsets from a transition or a quiet-hours edge beside it. */
export const cycleCaseArbitrary = fc
  .record({
    reference: referenceArbitrary,
    origin: fc.constantFrom('reference', 'quietStart', 'quietEnd'),
    dayOffset: fc.constantFrom(0, 0, 0, -1, -1, -3, 1),
    offsetMs: fc.oneof(
      fc.constantFrom(-1, 0, 1),
      fc.integer({ min: -24, max: 24 }).map((index) => index * 5 * MINUTE_MS),
      fc.integer({ min: -12 * HOUR_MS, max: 12 * HOUR_MS }),
    ),
    intervalMin: fc.constantFrom(10, 15, 20, 30, 45, 60, 120),
    quietEnabled: fc.oneof({ weight: 7, arbitrary: fc.constant(true) }, fc.constant(false)),
    quietStartMinute: minuteOfDayArbitrary,
    quietEndMinute: minuteOfDayArbitrary,
    anchorAgeMs: fc.oneof(ageMsArbitrary, fc.constantFrom(-HOUR_MS, 400 * DAY_MS)),
    liftAgeMs: fc.option(ageMsArbitrary),
    pause: createPeriodArbitrary([30, 60, 120, 240]),
    override: createPeriodArbitrary([60, 120, 240]),
  })
  .filter(({ quietStartMinute, quietEndMinute }) => quietStartMinute !== quietEndMinute);
