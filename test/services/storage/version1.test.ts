import { loadSummaryData } from '../../../src/state/slices/summaryThunks';
import { installFakeClock, launchHarness } from '../../helpers/storeHarness';
import { getVersion1Value, VERSION_1_ENTRIES } from '../../helpers/version1Entries';

installFakeClock();

let app;
beforeEach(async () => {
  app = await launchHarness({ entries: { ...VERSION_1_ENTRIES } });
  await app.runAction(loadSummaryData('2027-01-08', 90));
});

it('opens without a recovery screen', () => {
  expect(app.getState().app.load).toEqual({ status: 'ready' });
});

it('keeps every setting', () => {
  expect(app.getState().settings).toMatchObject(getVersion1Value('sitwell:settings'));
});

it.each([
  ['lifts', '2026-11-02'],
  ['lifts', '2027-01-08'],
  ['skinChecks', '2026-11-02'],
  ['skinChecks', '2027-01-07'],
])('keeps the %s of %s', (collection, utcDay) => {
  const expectedRecords = getVersion1Value(`sitwell:${collection}:${utcDay}`);
  expect(app.getState()[collection].partitions[utcDay].records).toMatchObject(expectedRecords);
});

it('keeps every area and note', () => {
  const expectedRecords = ['sitwell:area:area-1', 'sitwell:area:area-2'].map(getVersion1Value);
  expect(app.listAreaRecords()).toMatchObject(expectedRecords);
});

it('continues the reminders from the last lift', () => {
  expect(app.listPendingTimes().slice(0, 2)).toEqual(['10:10', '10:30']);
});
