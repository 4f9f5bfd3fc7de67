import {
  deleteAllData,
  enterForeground,
  removeInvalidRecords,
} from '../../../src/state/slices/appThunks';
import { logLift } from '../../../src/state/slices/liftsThunks';
import { createHarness, installFakeClock, launchHarness } from '../../helpers/storeHarness';
import { getVersion1Value, VERSION_1_ENTRIES } from '../../helpers/version1Entries';

installFakeClock();

const VERSION_KEY = 'sitwell:version';
const SETTINGS_KEY = 'sitwell:settings';
const LIFTS_KEY = 'sitwell:lifts:2027-01-08';
const CHECKS_KEY = 'sitwell:skinChecks:2027-01-07';
const AREA_KEY = 'sitwell:area:area-1';

const SUBJECTS = {
  [VERSION_KEY]: { type: 'version' },
  [SETTINGS_KEY]: { type: 'settings' },
  [LIFTS_KEY]: { type: 'lifts', utcDay: '2027-01-08' },
  [CHECKS_KEY]: { type: 'skinChecks', utcDay: '2027-01-07' },
  [AREA_KEY]: { type: 'area' },
};

const CORRUPTIONS = {
  truncated: (json) => json.slice(0, -12),
  'mistyped in its last field': (json) => json.replace(/("[^"]*"|1)([\]}]*)$/, 'false$2'),
  'a string': (json) => JSON.stringify(json),
  null: () => 'null',
  'zero bytes': (json) => '\0'.repeat(json.length),
};

const launchWithValues = (values) =>
  launchHarness({ entries: { ...VERSION_1_ENTRIES, ...values } });
const getLoadState = (app) => app.getState().app.load;
const repairStore = (app) => app.runAction(removeInvalidRecords(getLoadState(app).invalidValues));

describe.each(Object.keys(SUBJECTS))('%s', (key) => {
  describe.each(Object.keys(CORRUPTIONS))('when %s', (corruption) => {
    let app;
    beforeEach(async () => {
      app = await launchWithValues({ [key]: CORRUPTIONS[corruption](VERSION_1_ENTRIES[key]) });
    });

    it('is reported without a write', () => {
      const invalidValues = [{ key, subject: SUBJECTS[key] }];
      expect(getLoadState(app)).toMatchObject({ status: 'invalid', invalidValues });
      expect(app.listWrittenKeys()).toEqual([]);
    });

    it('is the only key that the repair writes', async () => {
      await repairStore(app);
      await app.restartApp();
      expect(getLoadState(app).status).toBe('ready');
      expect(app.listWrittenKeys()).toEqual([key]);
    });
  });

  describe('when unreadable', () => {
    let app;
    beforeEach(async () => {
      app = createHarness({ entries: { ...VERSION_1_ENTRIES } });
      app.storageFaults.failingReadKeys = new RegExp(key);
      await app.runAction(enterForeground());
    });

    it('is reported without a write', () => {
      expect(getLoadState(app)).toEqual({ status: 'unreadable' });
      expect(app.listWrittenKeys()).toEqual([]);
    });

    it('loads on a retry', async () => {
      app.storageFaults.failingReadKeys = undefined;
      await app.runAction(enterForeground());
      expect(app.listLifts().map(({ id }) => id)).toEqual(['lift-4', 'lift-3']);
    });
  });
});

describe.each(['truncated', 'mistyped in its last field'])('repair of a value %s', (corruption) => {
  const { area, notes } = getVersion1Value(AREA_KEY);

  it.each([
    [VERSION_KEY, 1],
    [SETTINGS_KEY, getVersion1Value(SETTINGS_KEY)],
    [LIFTS_KEY, getVersion1Value(LIFTS_KEY).slice(0, 1)],
    [CHECKS_KEY, getVersion1Value(CHECKS_KEY).slice(0, 1)],
    [AREA_KEY, { area, notes: notes.slice(0, 1) }],
  ])('keeps the valid part of %s', async (key, expectedValue) => {
    const app = await launchWithValues({ [key]: CORRUPTIONS[corruption](VERSION_1_ENTRIES[key]) });
    await repairStore(app);
    expect(JSON.parse(app.entries[key])).toEqual(expectedValue);
  });
});

it('names the point of an area that cannot be recovered', async () => {
  const app = await launchWithValues({ [AREA_KEY]: '{"area":{"pointId":"sacrum","sever' });
  expect(getLoadState(app).invalidValues).toEqual([
    { key: AREA_KEY, subject: { type: 'area', pointId: 'sacrum' }, validPart: null },
  ]);
});

it('reports the remaining key after an interrupted repair', async () => {
  const app = await launchWithValues({ [LIFTS_KEY]: '[', [SETTINGS_KEY]: '{' });
  app.storageFaults.failingWriteKeys = /settings/;
  await expect(repairStore(app)).rejects.toThrow('Injected write failure');
  expect(getLoadState(app).invalidValues).toMatchObject([{ key: SETTINGS_KEY }]);
});

it('keeps a lift logged between two presses of "Keep the rest"', async () => {
  const app = await launchWithValues({ [LIFTS_KEY]: '[' });
  const repair = removeInvalidRecords(getLoadState(app).invalidValues);
  await Promise.all([repair, logLift('new-lift'), repair].map(app.runAction));
  expect(app.listLifts()[0].id).toBe('new-lift');
});

it('resets an invalid store', async () => {
  const app = await launchWithValues({ [SETTINGS_KEY]: '{' });
  await app.runAction(deleteAllData());
  expect(getLoadState(app).status).toBe('ready');
  expect(app.entries).toEqual({});
});

it('offers no repair while another key is unreadable', async () => {
  const app = await launchWithValues({ [LIFTS_KEY]: '[' });
  app.storageFaults.failingReadKeys = /area/;
  await app.restartApp();
  expect(getLoadState(app)).toEqual({ status: 'unreadable' });
});

it('does not treat a failed key listing as an empty store', async () => {
  const app = createHarness();
  jest.spyOn(app.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('Database is locked'));
  await app.runAction(enterForeground());
  expect(getLoadState(app)).toEqual({ status: 'unreadable' });
});

it('leaves a store from a newer version untouched, whatever its values', async () => {
  const app = await launchWithValues({ [VERSION_KEY]: '2', [SETTINGS_KEY]: '[]' });
  expect(getLoadState(app)).toEqual({ status: 'newerVersion' });
  expect(app.listWrittenKeys()).toEqual([]);
});
