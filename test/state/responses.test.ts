import { createLift } from '../../dev/scenarios/records';
import { deleteAllData, enterForeground } from '../../src/state/slices/appThunks';
import { deleteLift, logLift, updateLiftNote } from '../../src/state/slices/liftsThunks';
import { handleReminderResponse } from '../../src/state/slices/responseThunks';
import { getInstant } from '../helpers/domainFixtures';
import {
  advanceTime,
  createHarness,
  installFakeClock,
  launchHarness,
  setTime,
} from '../helpers/storeHarness';

installFakeClock();

const RESPONSE = { type: 'liftDone', notificationId: 'reminder-1' };
const handleLiftDone = () => handleReminderResponse(RESPONSE);

it("logs Monday's reminder at the time on Tuesday when it is answered", async () => {
  setTime('2027-01-04T21:00');
  const app = await launchHarness();
  setTime('2027-01-05T07:10');
  await app.runAction(handleLiftDone());
  expect(app.listLifts()).toMatchObject([{ at: '2027-01-05T07:10:00.000Z' }]);
  expect(app.listPendingTimes()[0]).toBe('07:40');
});

it('dismisses the delivered reminders', async () => {
  const app = await launchHarness();
  setTime('11:05');
  expect(app.listDeliveredKinds()).toEqual(['lift', 'lift']);
  await app.runAction(handleLiftDone());
  expect(app.listDeliveredKinds()).toEqual([]);
});

describe.each(['Today', 'BodyMap'])('a tap on a body that leads to %s', (destination) => {
  let app;
  beforeEach(async () => {
    app = await launchHarness();
    await app.runAction(handleReminderResponse({ type: 'open', destination }));
  });

  it('requests that tab', () => {
    expect(app.getState().app.requestedTab).toBe(destination);
  });

  it('writes nothing', () => {
    expect(app.listWrittenKeys()).toEqual([]);
  });
});

it('logs nothing after "Delete all data"', async () => {
  const app = await launchHarness();
  await Promise.all([deleteAllData(), handleLiftDone()].map(app.runAction));
  expect(app.entries).toEqual({});
});

describe('repeated delivery', () => {
  it('logs one lift for deliveries at 0 s, at 5 s and at the next launch', async () => {
    const app = await launchHarness();
    await app.runAction(handleLiftDone());
    await advanceTime(5000);
    await app.runAction(handleLiftDone());
    setTime('2027-01-09T08:00');
    await app.restartApp();
    await app.runAction(handleLiftDone());
    expect(app.listLifts()).toMatchObject([{ at: '2027-01-08T10:00:00.000Z' }]);
  });

  it('does not reverse undo', async () => {
    const app = await launchHarness();
    await app.runAction(handleLiftDone());
    await app.runAction(deleteLift(app.listLifts()[0]));
    await app.runAction(handleLiftDone());
    expect(app.listLifts()).toEqual([]);
  });

  it('logs one lift for the action and a simultaneous press in the app', async () => {
    const app = await launchHarness();
    await Promise.all([handleLiftDone(), logLift()].map(app.runAction));
    expect(app.listLifts()).toHaveLength(1);
  });

  it('resolves a duplicate only after the first delivery has saved and rescheduled', async () => {
    const app = createHarness();
    app.storageFaults.writeDelayMs = 4000;
    app.schedulerFaults.delayMs = 1000;
    void app.dispatch(handleLiftDone());
    const firstTime = app.dispatch(handleLiftDone()).then(() => app.listPendingTimes()[0]);
    await advanceTime(10_000);
    expect(await firstTime).toBe('10:30');
  });
});

describe('last response', () => {
  it.each([undefined, /lifts/])('is cleared with failingWriteKeys %s', async (failingWriteKeys) => {
    const app = createHarness();
    app.storageFaults.failingWriteKeys = failingWriteKeys;
    app.notificationCenter.sendResponse(RESPONSE);
    await app.runAction(handleLiftDone());
    expect(app.notificationCenter.lastResponse).toBeNull();
  });

  it('remains for the next runtime when this one stops before the save', async () => {
    const app = createHarness();
    app.storageFaults.writeDelayMs = 100;
    app.notificationCenter.sendResponse(RESPONSE);
    void app.dispatch(handleLiftDone());
    await advanceTime(50);
    app.terminateApp();
    expect(app.notificationCenter.lastResponse).toEqual(RESPONSE);
  });
});

describe('overlap with other work', () => {
  it.each([
    ['before', [handleLiftDone, enterForeground]],
    ['during', [enterForeground, handleLiftDone]],
  ])('keeps a lift that arrives %s a slow launch', async (_title, actionCreators) => {
    const app = createHarness({ lifts: [createLift(getInstant('09:10'))] });
    app.storageFaults.readDelayMs = 200;
    for (const createAction of actionCreators) {
      void app.dispatch(createAction());
      await advanceTime(300);
    }
    await advanceTime(5000);
    expect(app.listLifts()).toHaveLength(2);
    expect(app.listPendingTimes().slice(0, 2)).toEqual(['10:30', '11:00']);
  });

  it('keeps both changes when a save to the same partition is in flight', async () => {
    const lift = createLift(getInstant('09:10'));
    const app = await launchHarness({ lifts: [lift] });
    app.storageFaults.writeDelayMs = 500;
    void app.dispatch(updateLiftNote(lift, 'Tilted'));
    await advanceTime(100);
    void app.dispatch(handleLiftDone());
    await advanceTime(5000);
    await app.restartApp();
    expect(app.listLifts()).toMatchObject([{ id: 'reminder-1' }, { note: 'Tilted' }]);
  });
});

describe('headless launch', () => {
  it('has saved and rescheduled when it resolves', async () => {
    const app = createHarness();
    app.storageFaults.writeDelayMs = 500;
    app.schedulerFaults.delayMs = 500;
    setTime('10:07');
    void app.dispatch(handleLiftDone()).then(app.terminateApp);
    await advanceTime(5000);
    expect(app.listWrittenKeys()).toEqual(['sitwell:lifts:2027-01-08']);
    expect(app.listPendingTimes()[0]).toBe('10:37');
    expect(app.notificationCenter.listPending()).toHaveLength(48);
  });

  describe.each([
    ['a failed write', { failingWriteKeys: /lifts/ }, {}],
    ['a failed read', { failingReadKeys: /settings/ }, {}],
    ['an invalid store', {}, { 'sitwell:lifts:2027-01-08': '[{' }],
    ['a newer store', {}, { 'sitwell:version': '2' }],
  ])('with %s', (_title, faults, values) => {
    let app;
    beforeEach(async () => {
      app = await launchHarness();
      app.terminateApp();
      Object.assign(app.storageFaults, faults);
      Object.assign(app.entries, values);
      await app.runAction(handleLiftDone());
    });

    it('reports the failure in a notification', () => {
      expect(app.listDeliveredKinds()).toEqual(['saveFailure']);
    });

    it('keeps the reminders', () => {
      expect(app.listPendingTimes()).toHaveLength(24);
    });

    it('writes nothing', () => {
      expect(app.listWrittenKeys()).toEqual([]);
    });
  });

  it('retries a failed rescheduling before it resolves', async () => {
    const app = createHarness();
    jest.spyOn(app.reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Service busy'));
    await app.dispatch(handleLiftDone());
    expect(app.listPendingTimes()).toHaveLength(24);
  });

  it('resolves when the failure notification fails too', async () => {
    const app = createHarness();
    app.storageFaults.failingWriteKeys = /lifts/;
    jest.spyOn(app.reminderScheduler, 'presentSaveFailure').mockRejectedValue(new Error('Denied'));
    await expect(app.runAction(handleLiftDone())).resolves.toBeUndefined();
  });
});
