import { createLift } from '../../dev/scenarios/records';
import {
  deleteLift,
  logBackdatedLift,
  logLift,
  updateLiftNote,
} from '../../src/state/slices/liftsThunks';
import { getInstant } from '../helpers/domainFixtures';
import {
  advanceTime,
  createDailyRecords,
  installFakeClock,
  launchHarness,
  setTime,
} from '../helpers/storeHarness';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

describe('logLift', () => {
  it.each([
    ['09:30:00', false],
    ['09:29:59', true],
  ])('after a lift at %s stores wasOverdue %s', async (previousTime, wasOverdue) => {
    const app = await launchHarness({ lifts: [createLift(getInstant(previousTime))] });
    await app.runAction(logLift());
    expect(app.listLifts()[0]).toMatchObject({ at: '2027-01-08T10:00:00.000Z', wasOverdue });
  });

  it('counts a lift in quiet hours', async () => {
    setTime('23:00');
    const app = await launchHarness();
    await app.runAction(logLift());
    expect(app.listLifts()).toMatchObject([{ dayKey: '2027-01-08', wasOverdue: false }]);
  });

  it('stores an evening lift in New York under its UTC day, with its local dayKey', async () => {
    setTimeZone('America/New_York');
    setTime('20:25');
    const app = await launchHarness();
    await app.runAction(logLift());
    const lifts = JSON.parse(app.entries['sitwell:lifts:2027-01-09']);
    expect(lifts).toMatchObject([{ dayKey: '2027-01-08' }]);
  });

  it('stores ASCII Gregorian dates in a Persian locale', async () => {
    const persianFormat = new Intl.DateTimeFormat('fa-IR');
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => persianFormat);
    for (const method of ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString']) {
      jest.spyOn(Date.prototype, method).mockReturnValue('۱۴۰۵/۱۰/۱۸');
    }
    const app = await launchHarness();
    await app.runAction(logLift());
    await app.restartApp();
    expect(app.listWrittenKeys()).toEqual(['sitwell:lifts:2027-01-08']);
    expect(app.listLifts()).toMatchObject([{ dayKey: '2027-01-08' }]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with vibrate %s plays %d confirmations', async (vibrate, expectedCount) => {
    const app = await launchHarness({ settings: { vibrate } });
    const playConfirmation = jest.spyOn(app.haptics, 'playConfirmation');
    await app.runAction(logLift());
    expect(playConfirmation).toHaveBeenCalledTimes(expectedCount);
  });

  it('succeeds when haptics and scheduling fail', async () => {
    const app = await launchHarness();
    jest.spyOn(app.haptics, 'playConfirmation').mockRejectedValue(new Error('No vibrator'));
    app.schedulerFaults.failingMethod = 'schedule';
    await app.runAction(logLift());
    expect(app.listLifts()).toHaveLength(1);
  });

  it.each(['failingReadKeys', 'failingWriteKeys'])('changes nothing with %s', async (fault) => {
    const app = await launchHarness({ lifts: [createLift(getInstant('09:45'))] });
    app.storageFaults[fault] = /lifts/;
    await expect(app.runAction(logLift())).rejects.toThrow('sitwell:lifts:2027-01-08');
    expect(app.listWrittenKeys()).toEqual([]);
    expect(app.listLifts()).toHaveLength(1);
    expect(app.listPendingTimes()[0]).toBe('10:15');
  });
});

describe('double-tap guard', () => {
  it.each([
    [0, 1],
    [2999, 1],
    [3000, 2],
  ])('with a second press after %d ms leaves %d lifts', async (delayMs, expectedCount) => {
    const app = await launchHarness();
    await app.runAction(logLift());
    await advanceTime(delayMs);
    await app.runAction(logLift());
    expect(app.listLifts()).toHaveLength(expectedCount);
  });

  it('is not extended by an ignored press', async () => {
    const app = await launchHarness();
    for (const time of ['10:00:00', '10:00:02', '10:00:04']) {
      setTime(time);
      await app.runAction(logLift());
    }
    expect(app.listLifts()).toHaveLength(2);
  });

  it('ignores a press after 4000 ms while the write is in flight', async () => {
    const app = await launchHarness();
    app.storageFaults.writeDelayMs = 5000;
    void app.dispatch(logLift());
    await advanceTime(4000);
    void app.dispatch(logLift());
    await advanceTime(10_000);
    expect(app.listLifts()).toMatchObject([{ at: '2027-01-08T10:00:00.000Z' }]);
  });

  it('is cleared by a failed write', async () => {
    const app = await launchHarness();
    jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
    await expect(app.runAction(logLift())).rejects.toThrow('Disk is full');
    await app.runAction(logLift());
    expect(app.listLifts()).toHaveLength(1);
  });

  it('is cleared by undo', async () => {
    const app = await launchHarness();
    await app.runAction(logLift());
    await app.runAction(deleteLift(app.listLifts()[0]));
    await app.runAction(logLift());
    expect(app.listLifts()).toHaveLength(1);
  });
});

it('restores the previous due time on undo', async () => {
  const app = await launchHarness({ lifts: [createLift(getInstant('09:45'))] });
  await app.runAction(logLift());
  await app.runAction(deleteLift(app.listLifts()[0]));
  expect(app.getCountdown().dueAt).toBe(getInstant('10:15'));
  expect(app.listPendingTimes()[0]).toBe('10:15');
});

it('keeps a note in any script across a restart, on its own lift only', async () => {
  const lifts = [createLift(getInstant('09:00')), createLift(getInstant('09:30'))];
  const app = await launchHarness({ lifts });
  await app.runAction(updateLiftNote(lifts[0], '👩🏽‍🦽 درد "痛み"\n\\'));
  await app.restartApp();
  expect(app.listLifts().map(({ note }) => note)).toEqual([null, '👩🏽‍🦽 درد "痛み"\n\\']);
});

describe('logBackdatedLift', () => {
  const OLDER_KEY = 'sitwell:lifts:2026-12-20';
  const olderLift = { at: Date.parse('2026-12-20T15:00Z'), note: 'Added later' };

  it.each([
    ['09:50', '10:20'],
    ['09:10', '10:15'],
  ])('at %s beside a lift at 09:45 gives a reminder at %s', async (time, expectedTime) => {
    const app = await launchHarness({ lifts: [createLift(getInstant('09:45'))] });
    await app.runAction(logBackdatedLift({ at: getInstant(time), note: null }));
    expect(app.listPendingTimes()[0]).toBe(expectedTime);
  });

  it('keeps the lifts of a partition that was not loaded', async () => {
    const app = await launchHarness({ lifts: createDailyRecords('09:00', 30) });
    await app.runAction(logBackdatedLift(olderLift));
    const notes = JSON.parse(app.entries[OLDER_KEY]).map(({ note }) => note);
    expect(notes).toEqual([null, 'Added later']);
  });

  it('does not overwrite an invalid partition', async () => {
    const app = await launchHarness({ lifts: createDailyRecords('09:00', 30) });
    app.entries[OLDER_KEY] = '[{"id"';
    await expect(app.runAction(logBackdatedLift(olderLift))).rejects.toThrow('value is invalid');
    expect(app.listWrittenKeys()).toEqual([]);
  });
});
