import { createAreaHistory, createLift, createSkinCheck } from '../../dev/scenarios/records';
import { selectSummaryData } from '../../src/state/slices/summarySelectors';
import { loadSummaryData } from '../../src/state/slices/summaryThunks';
import { getInstant, TODAY_KEY } from '../helpers/domainFixtures';
import {
  createDailyRecords,
  installFakeClock,
  launchHarness,
  setTime,
} from '../helpers/storeHarness';
import { VERSION_1_ENTRIES } from '../helpers/version1Entries';

installFakeClock();

async function loadSummary(app, dayCount) {
  await app.runAction(loadSummaryData(TODAY_KEY, dayCount));
  return selectSummaryData(app.getState(), TODAY_KEY, dayCount);
}

const listDayKeys = ({ days }, isMatch) => days.filter(isMatch).map(({ dayKey }) => dayKey);

it('is null until its days are loaded', async () => {
  const app = await launchHarness({ lifts: createDailyRecords('09:00', 40) });
  expect(selectSummaryData(app.getState(), TODAY_KEY, 30)).toBeNull();
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'counts whole days in %s',
  async (timeZone) => {
    setTimeZone(timeZone);
    setTime('23:59:30');
    const lifts = ['00:00', '23:59'].flatMap((time) => createDailyRecords(time, 40));
    const { days } = await loadSummary(await launchHarness({ lifts }), 30);
    expect(days.map(({ liftCount }) => liftCount)).toEqual(Array(30).fill(2));
  },
);

it('marks the days before the first launch', async () => {
  const app = await launchHarness({ installedAt: getInstant('2027-01-04T23:00') });
  const dayKeys = listDayKeys(await loadSummary(app, 7), (day) => day.isBeforeFirstLaunch);
  expect(dayKeys).toEqual(['2027-01-02', '2027-01-03']);
});

it('starts from the oldest lift when the first launch is dated in the future', async () => {
  const app = await launchHarness({
    settings: { firstLaunchOn: '2030-01-01' },
    lifts: [createLift(getInstant('2027-01-03T08:00'))],
  });
  const dayKeys = listDayKeys(await loadSummary(app, 7), (day) => day.isBeforeFirstLaunch);
  expect(dayKeys).toEqual(['2027-01-02']);
});

it('counts a new area as a skin check on the day that it was logged', async () => {
  const app = await launchHarness({
    skinChecks: [createSkinCheck(getInstant('2027-01-03T08:00'))],
    areas: [createAreaHistory(getInstant('2027-01-06T08:00'), { openedOn: '2027-01-04' })],
  });
  const dayKeys = listDayKeys(await loadSummary(app, 7), (day) => day.hasSkinCheck);
  expect(dayKeys).toEqual(['2027-01-03', '2027-01-06']);
});

describe.each([
  ['sitwell:lifts:2026-11-02', ['2026-11-02']],
  ['sitwell:skinChecks:2026-11-02', []],
])('with a fault in %s', (key, expectedUnknownDayKeys) => {
  describe.each(['[{"id":', '{}'])('when its value is %s', (json) => {
    let app;
    let summary;
    beforeEach(async () => {
      app = await launchHarness({ entries: { ...VERSION_1_ENTRIES, [key]: json } });
      summary = await loadSummary(app, 90);
    });

    it('lists the partition as invalid', () => {
      expect(summary.failedPartitions).toMatchObject([{ status: 'invalid' }]);
    });

    it(`has a null liftCount on ${JSON.stringify(expectedUnknownDayKeys)}`, () => {
      expect(listDayKeys(summary, (day) => day.liftCount === null)).toEqual(expectedUnknownDayKeys);
    });

    it('writes nothing', () => {
      expect(app.listWrittenKeys()).toEqual([]);
    });
  });

  it('is incomplete until a failed read is retried', async () => {
    const app = await launchHarness({ entries: { ...VERSION_1_ENTRIES } });
    app.storageFaults.failingReadKeys = new RegExp(key);
    expect((await loadSummary(app, 90)).failedPartitions).toMatchObject([{ status: 'unreadable' }]);
    app.storageFaults.failingReadKeys = undefined;
    expect((await loadSummary(app, 90)).failedPartitions).toEqual([]);
  });
});
