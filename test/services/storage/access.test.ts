import { createAreaHistory, createLift, createSkinCheck } from '../../../dev/scenarios/records';
import { enterForeground } from '../../../src/state/slices/appThunks';
import { addAreaNote } from '../../../src/state/slices/areasThunks';
import { logLift } from '../../../src/state/slices/liftsThunks';
import { loadSummaryData } from '../../../src/state/slices/summaryThunks';
import { getInstant } from '../../helpers/domainFixtures';
import { createDailyRecords, installFakeClock, launchHarness } from '../../helpers/storeHarness';

installFakeClock();

function launchWithHistory(contents = {}) {
  return launchHarness({
    lifts: createDailyRecords('09:00', 200),
    skinChecks: createDailyRecords('09:00', 200, createSkinCheck),
    ...contents,
  });
}

/** Returns the first and last UTC day read from `collection`, and the number of reads. */
function getReadRange(app, collection) {
  const keys = app
    .listReadKeys()
    .filter((key) => key.includes(collection))
    .sort();
  return [keys[0].slice(-10), keys.at(-1).slice(-10), keys.length];
}

describe.each(['lifts', 'skinChecks'])('%s', (collection) => {
  it('are read for 7 days at launch', async () => {
    const app = await launchWithHistory();
    expect(getReadRange(app, collection)).toEqual(['2027-01-02', '2027-01-08', 7]);
  });

  it.each([
    [30, ['2026-12-10', '2027-01-01', 23]],
    [90, ['2026-10-10', '2027-01-01', 84]],
  ])('are read only for the missing days of a %d-day summary', async (dayCount, expectedRange) => {
    const app = await launchWithHistory();
    app.clearStorageCalls();
    await app.runAction(loadSummaryData('2027-01-08', dayCount));
    expect(getReadRange(app, collection)).toEqual(expectedRange);
  });
});

it('reads the extra partition that the first chart day overlaps east of UTC', async () => {
  setTimeZone('Asia/Singapore');
  const app = await launchWithHistory();
  expect(getReadRange(app, 'lifts')).toEqual(['2027-01-01', '2027-01-08', 8]);
});

it('reads only the newest partition at launch after a month without lifts', async () => {
  const app = await launchWithHistory({ lifts: createDailyRecords('2026-12-01T09:00', 50) });
  expect(getReadRange(app, 'lifts')).toEqual(['2026-12-01', '2026-12-01', 1]);
});

it('writes nothing at a first launch', async () => {
  const app = await launchHarness({ entries: {} });
  expect(app.listWrittenKeys()).toEqual([]);
});

it('reads nothing on a return to the foreground', async () => {
  const app = await launchWithHistory();
  app.clearStorageCalls();
  await app.runAction(enterForeground());
  expect(app.listReadKeys()).toEqual([]);
});

it('reads and writes one key to log a lift', async () => {
  const app = await launchWithHistory();
  app.clearStorageCalls();
  await app.runAction(logLift());
  expect(app.listReadKeys()).toEqual(['sitwell:lifts:2027-01-08']);
  expect(app.listWrittenKeys()).toEqual(['sitwell:lifts:2027-01-08']);
});

it('writes one key to change an area', async () => {
  const areas = [createAreaHistory(Date.now(), {}), createAreaHistory(Date.now(), {})];
  const app = await launchHarness({ areas });
  await app.runAction(addAreaNote(areas[0].area.id, 'Smaller'));
  expect(app.listWrittenKeys()).toEqual([`sitwell:area:${areas[0].area.id}`]);
});

it('ignores keys that it does not recognise', async () => {
  const app = await launchHarness({ lifts: [createLift(getInstant('09:00'))] });
  Object.assign(app.entries, { 'other:key': '{', 'sitwell:lifts:undefined': '{' });
  await app.restartApp();
  expect(app.getState().lifts.utcDays).toEqual(['2027-01-08']);
});
