import { createLift } from '../../dev/scenarios/records';
import { selectLiftLogSections } from '../../src/state/slices/liftLogSelectors';
import { logBackdatedLift } from '../../src/state/slices/liftsThunks';
import { loadPartitions, repairPartition } from '../../src/state/slices/partitionThunks';
import { getInstant } from '../helpers/domainFixtures';
import {
  createDailyRecords,
  installFakeClock,
  launchHarness,
  setTime,
} from '../helpers/storeHarness';

installFakeClock();

async function loadSections(app, partitionCount) {
  await app.runAction(
    loadPartitions('lifts', app.getState().lifts.utcDays.slice(0, partitionCount)),
  );
  return selectLiftLogSections(app.getState(), partitionCount);
}

it('orders days and their lifts newest first', async () => {
  const times = ['09:00', '2027-01-07T12:00', '09:30', '08:00'];
  const app = await launchHarness({
    lifts: times.map((time) => createLift(getInstant(time), time)),
  });
  const notes = (await loadSections(app, 7)).map(({ data }) => data.map(({ note }) => note));
  expect(notes).toEqual([['09:30', '09:00', '08:00'], ['2027-01-07T12:00']]);
});

describe.each(['Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'paging through 20 days of 3 lifts in %s',
  (timeZone) => {
    let app;
    beforeEach(async () => {
      setTimeZone(timeZone);
      setTime('23:59:30');
      const lifts = ['00:00', '12:00', '23:59'].flatMap((time) => createDailyRecords(time, 20));
      app = await launchHarness({ lifts });
    });

    it('never shows a partial day, while a page loads or after', async () => {
      for (let partitionCount = 1; partitionCount <= 21; partitionCount += 1) {
        const loadingSections = selectLiftLogSections(app.getState(), partitionCount);
        const sections = [...loadingSections, ...(await loadSections(app, partitionCount))];
        expect(sections.filter(({ data }) => data.length !== 3)).toEqual([]);
      }
    });

    it('ends with the oldest day', async () => {
      const sections = await loadSections(app, 21);
      expect([sections.length, sections.at(-1).dayKey]).toEqual([20, '2026-12-20']);
    });

    it('omits a backdated day until the days after it are loaded', async () => {
      await app.runAction(logBackdatedLift({ at: getInstant('2026-12-22T13:00'), note: null }));
      const dayKeys = selectLiftLogSections(app.getState(), 21).map(({ dayKey }) => dayKey);
      expect(dayKeys.at(-1)).toBe('2027-01-02');
    });
  },
);

describe('an older day that does not load', () => {
  const UTC_DAY = '2026-12-30';
  const KEY = `sitwell:lifts:${UTC_DAY}`;
  let app;
  beforeEach(async () => {
    const lifts = ['08:00', '09:00'].flatMap((time) => createDailyRecords(time, 11));
    app = await launchHarness({ lifts });
  });

  /** Returns the lift count or the failure of the day and of its two neighbours. */
  async function loadOldestRows() {
    const sections = (await loadSections(app, 14)).slice(8);
    return sections.map(({ data, failedPartition }) => failedPartition?.status ?? data.length);
  }

  describe.each([
    ['truncated', (json) => json.slice(0, -12)],
    ['mistyped', (json) => json.replace('"wasOverdue":false', '"wasOverdue":0')],
  ])('because it is %s', (_title, corruptValue) => {
    beforeEach(() => {
      app.entries[KEY] = corruptValue(app.entries[KEY]);
    });

    it('is one row between the other days', async () => {
      await app.restartApp();
      expect(await loadOldestRows()).toEqual([2, 'invalid', 2]);
    });

    it('is not rewritten by the load', async () => {
      await app.restartApp();
      await loadOldestRows();
      expect(app.listWrittenKeys()).toEqual([]);
    });

    it('keeps its valid lift when repaired', async () => {
      await loadOldestRows();
      await app.runAction(repairPartition('lifts', UTC_DAY));
      await app.restartApp();
      expect(await loadOldestRows()).toEqual([2, 1, 2]);
    });
  });

  describe('because it is unreadable', () => {
    beforeEach(() => {
      app.storageFaults.failingReadKeys = new RegExp(KEY);
    });

    it('loads on a retry', async () => {
      expect(await loadOldestRows()).toEqual([2, 'unreadable', 2]);
      app.storageFaults.failingReadKeys = undefined;
      expect(await loadOldestRows()).toEqual([2, 2, 2]);
    });

    it('cannot be repaired', async () => {
      await loadOldestRows();
      await app.runAction(repairPartition('lifts', UTC_DAY));
      expect(app.listWrittenKeys()).toEqual([]);
    });
  });
});
