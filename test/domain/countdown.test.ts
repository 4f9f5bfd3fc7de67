import { getCountdownContent } from '../../src/components/today/ringContent';
import { getCountdown, isLiftDue } from '../../src/domain/countdown';
import { getIntervalMs } from '../../src/domain/cycle';
import { createCycleInput, createPeriod, formatTime } from '../helpers/domainFixtures';

function getRingContent(fields) {
  const input = createCycleInput(fields);
  return getCountdownContent(getCountdown(input), getIntervalMs(input.settings), formatTime);
}

describe('countdown', () => {
  it('runs from cycleAnchor when there is no lift', () => {
    const ring = getRingContent({ now: '10:00', cycleAnchor: '2027-01-08T10:00:00.000Z' });
    expect(ring).toMatchObject({ digits: '30:00', caption: 'Due at 10:30' });
  });

  it('runs from cycleAnchor when it is later than the last lift', () => {
    const cycleAnchor = '2027-01-08T10:25:00.000Z';
    const ring = getRingContent({ now: '10:25', lastLift: '10:00', intervalMin: 10, cycleAnchor });
    expect(ring).toMatchObject({ digits: '10:00', caption: 'Due at 10:35' });
  });

  it.each([
    ['10:00:00.000', '30:00'],
    ['10:00:00.999', '30:00'],
    ['10:00:01.000', '29:59'],
    ['10:29:59.999', '00:01'],
    ['10:30:00.000', '00:00'],
    ['10:30:00.001', '+00:00'],
    ['10:30:05.000', '+00:05'],
  ])('at %s after a lift at 10:00 reads %s', (now, expectedDigits) => {
    expect(getRingContent({ now, lastLift: '10:00' }).digits).toBe(expectedDigits);
  });

  it('reads 2:00:00 at the start of a 2-hour interval', () => {
    const ring = getRingContent({ now: '10:00', lastLift: '10:00', intervalMin: 120 });
    expect(ring.digits).toBe('2:00:00');
  });

  it('shows one interval when cycleAnchor is in the future', () => {
    const ring = getRingContent({ now: '10:00', cycleAnchor: '2027-01-09T10:00:00.000Z' });
    expect(ring.digits).toBe('30:00');
  });

  it.each([
    ['10:29:59.999', false],
    ['10:30', true],
    ['21:59', true],
    ['22:00:01', false],
  ])('isLiftDue at %s after a lift at 10:00 is %s', (now, expected) => {
    expect(isLiftDue(createCycleInput({ now, lastLift: '10:00' }))).toBe(expected);
  });
});

describe('countdown around quiet hours', () => {
  it('counts down after a lift at 21:40 and names 07:30', () => {
    expect(getRingContent({ now: '21:50', lastLift: '21:40' })).toMatchObject({
      digits: '20:00',
      caption: 'Next reminder at 07:30',
    });
  });

  it('stays quiet after a lift at 06:50 and names 07:30', () => {
    expect(getRingContent({ now: '06:50', lastLift: '06:50' })).toMatchObject({
      label: 'Quiet hours',
      labelDetail: 'until 07:00',
      caption: 'Next reminder at 07:30',
    });
  });

  it('restarts when quiet hours end', () => {
    expect(getRingContent({ now: '07:00', lastLift: '06:50' }).digits).toBe('30:00');
  });

  it('counts overdue time from 07:30 after a night without a lift', () => {
    expect(getRingContent({ now: '11:30', lastLift: '2027-01-07T21:00' }).digits).toBe('+4:00:00');
  });

  it('is overdue at night when quiet hours are off', () => {
    const ring = getRingContent({ now: '23:00', lastLift: '22:00', quietEnabled: false });
    expect(ring.digits).toBe('+30:00');
  });
});

describe('countdown during a pause', () => {
  const pause = createPeriod('15:30', '16:30');

  it('replaces an overdue state', () => {
    expect(getRingContent({ now: '15:30', lastLift: '12:00', pause })).toMatchObject({
      label: 'Paused',
      labelDetail: 'until 16:30',
      caption: 'Next reminder at 17:00',
    });
  });

  it('restarts at the end of the pause', () => {
    expect(getRingContent({ now: '16:30', lastLift: '12:00', pause }).digits).toBe('30:00');
  });

  it('restarts from a lift logged during the pause', () => {
    expect(getRingContent({ now: '15:45', lastLift: '15:45', pause }).caption).toBe('Due at 16:15');
  });

  it('does not restart again at the end of a pause that a lift ended', () => {
    expect(getRingContent({ now: '16:35', lastLift: '15:45', pause }).digits).toBe('+20:00');
  });

  it('ignores a pause that starts in the future', () => {
    expect(getRingContent({ now: '09:00', lastLift: '09:00', pause }).caption).toBe('Due at 09:30');
  });
});

describe('countdown across daylight saving in Europe/Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('measures the interval in elapsed time', () => {
    const now = '2027-03-28T01:45';
    const ring = getRingContent({ now, lastLift: now, quietEnabled: false });
    expect(ring).toMatchObject({ digits: '30:00', caption: 'Due at 03:15' });
  });

  it.each([
    ['2027-03-28T00:59:59Z', { label: 'Quiet hours', labelDetail: 'until 03:00' }],
    ['2027-03-28T01:00:00Z', { digits: '30:00' }],
    ['2027-03-28T01:15:00Z', { digits: '15:00' }],
  ])('is not overdue at %s when quietEnd 02:30 is skipped', (now, expected) => {
    const ring = getRingContent({ now, lastLift: '2027-03-27T21:00', quietEnd: '02:30' });
    expect(ring).toMatchObject(expected);
  });
});
