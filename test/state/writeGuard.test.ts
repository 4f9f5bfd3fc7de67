import { deleteAllData, enterForeground } from '../../src/state/slices/appThunks';
import { createArea, deleteArea } from '../../src/state/slices/areasThunks';
import {
  deleteLift,
  logBackdatedLift,
  logLift,
  updateLiftNote,
} from '../../src/state/slices/liftsThunks';
import {
  acceptDisclaimer,
  correctFutureTimestamps,
  updateSettings,
} from '../../src/state/slices/settingsThunks';
import { logSkinCheck } from '../../src/state/slices/skinChecksThunks';
import { createNewArea } from '../helpers/domainFixtures';
import { installFakeClock, launchHarness } from '../helpers/storeHarness';
import { getVersion1Value, VERSION_1_ENTRIES } from '../helpers/version1Entries';

installFakeClock();

const [lift] = getVersion1Value('sitwell:lifts:2027-01-08');

const LOAD_FAILURES = {
  unreadable: { faults: { failingReadKeys: /settings/ } },
  invalid: { values: { 'sitwell:settings': '{"intervalMin":20,' } },
  newerVersion: { values: { 'sitwell:version': '2' } },
};

/** Starts a launch that will fail with `status`, and returns without waiting for it. */
async function startFailingLaunch(status) {
  const app = await launchHarness({ entries: { ...VERSION_1_ENTRIES } });
  app.terminateApp();
  Object.assign(app.storageFaults, LOAD_FAILURES[status].faults);
  Object.assign(app.entries, LOAD_FAILURES[status].values);
  void app.dispatch(enterForeground());
  return app;
}

describe.each(Object.keys(LOAD_FAILURES))('with load status %s', (status) => {
  it.each([
    ['acceptDisclaimer', acceptDisclaimer()],
    ['updateSettings', updateSettings({ sound: true })],
    ['logLift', logLift()],
    ['logBackdatedLift', logBackdatedLift({ at: Date.parse(lift.at), note: null })],
    ['updateLiftNote', updateLiftNote(lift, null)],
    ['deleteLift', deleteLift(lift)],
    ['logSkinCheck', logSkinCheck()],
    ['createArea', createArea(createNewArea())],
    ['deleteArea', deleteArea('area-1')],
  ])('%s rejects without a write', async (_name, action) => {
    const app = await startFailingLaunch(status);
    await expect(app.runAction(action)).rejects.toThrow(`load status is ${status}`);
    expect(app.listWrittenKeys()).toEqual([]);
  });

  it('correctFutureTimestamps writes nothing', async () => {
    const app = await startFailingLaunch(status);
    await app.runAction(correctFutureTimestamps());
    expect(app.listWrittenKeys()).toEqual([]);
  });

  it('the pending notifications remain', async () => {
    const app = await startFailingLaunch(status);
    await app.runAction(enterForeground());
    expect(app.notificationCenter.listPending()).toHaveLength(48);
  });
});

it.each(['unreadable', 'newerVersion'])(
  'deleteAllData rejects with load status %s',
  async (status) => {
    const app = await startFailingLaunch(status);
    await expect(app.runAction(deleteAllData())).rejects.toThrow(`load status is ${status}`);
    expect(app.listWrittenKeys()).toEqual([]);
  },
);
