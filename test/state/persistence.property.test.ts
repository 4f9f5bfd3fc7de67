import * as fc from 'fast-check';

import { DAY_MS } from '../../src/domain/time';
import { listValidRecords } from '../../src/state/partitionSets';
import { deleteAllData } from '../../src/state/slices/appThunks';
import * as areaThunks from '../../src/state/slices/areasThunks';
import * as liftThunks from '../../src/state/slices/liftsThunks';
import { loadPartitions } from '../../src/state/slices/partitionThunks';
import { handleReminderResponse } from '../../src/state/slices/responseThunks';
import * as settingsThunks from '../../src/state/slices/settingsThunks';
import * as skinCheckThunks from '../../src/state/slices/skinChecksThunks';
import { batchArbitrary } from '../helpers/actionArbitraries';
import { getPropertyOptions } from '../helpers/propertyOptions';
import { SavedDataModel } from '../helpers/savedDataModel';
import { advanceTime, installFakeClock, launchHarness, setTime } from '../helpers/storeHarness';

installFakeClock();

const THUNKS = { ...areaThunks, ...liftThunks, ...settingsThunks, ...skinCheckThunks };
const DISPATCH_INTERVAL_MS = 10;
const BATCH_TIMEOUT_MS = 500;

const listSkinChecks = (app) => listValidRecords(app.getState().skinChecks.partitions);
const sortNewestFirst = (records) =>
  [...records].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));

/** Returns null when the action needs a record and there is none. */
function resolveParameters({ app, dispatchCount }, { name, target, targetIndex, parameters }) {
  if (name === 'logBackdatedLift') {
    const [{ ageDays, note }] = parameters;
    // The model identifies a lift by its time, which `dispatchCount` makes unique.
    const dayStartAt = (Math.floor(Date.now() / DAY_MS) - ageDays) * DAY_MS;
    return [{ at: dayStartAt - 5000 - dispatchCount, note }];
  }
  if (!target) return parameters;
  const records = {
    lift: app.listLifts(),
    skinCheck: listSkinChecks(app),
    area: app.listAreaRecords().map(({ area }) => area),
  }[target];
  return records.length > 0 ? [records[targetIndex % records.length], ...parameters] : null;
}

/** A response counts as saved unless the write that would have added its lift was rejected. */
function dispatchResponse(context, notificationIndex) {
  const { app, model, deliveredIds, rejectedValues, restartCount } = context;
  const now = Date.now();
  const notificationId = `reminder-${restartCount}-${notificationIndex}`;
  const isDuplicate = deliveredIds.has(notificationId);
  deliveredIds.add(notificationId);
  void app.dispatch(handleReminderResponse({ type: 'liftDone', notificationId }));
  return () => {
    if (isDuplicate) return;
    const isRejected = rejectedValues.some(
      ({ json, storedJson = '' }) =>
        json.includes(notificationId) && !storedJson.includes(notificationId),
    );
    if (isRejected) context.expectedFailureCount += 1;
    else model.logLift(now);
  };
}

/** Dispatches `action` and returns the function that applies its reported outcome to the model. */
function dispatchAction(context, action) {
  context.dispatchCount += 1;
  if (action.name === 'handleLiftDone') return dispatchResponse(context, ...action.parameters);
  const parameters = resolveParameters(context, action);
  if (!parameters) return () => {};

  const now = Date.now();
  const thunkParameters =
    action.target === 'area' ? [parameters[0].id, ...parameters.slice(1)] : parameters;
  const results = Promise.allSettled([
    context.app.dispatch(THUNKS[action.name](...thunkParameters)),
  ]);
  return async () => {
    const [{ status, reason }] = await results;
    if (status === 'fulfilled') context.model[action.name](now, ...parameters);
    else expect(reason.message).toMatch(/^(Injected write failure|Area not found)/);
  };
}

/** Makes each write consume one entry of `context.writeFailures`, and reject if it is true. */
function injectWriteFailures(context) {
  const { entries, keyValueStore } = context.app;
  for (const method of ['setItem', 'multiRemove']) {
    const write = keyValueStore[method];
    keyValueStore[method] = async (key, json = '') => {
      if (!context.writeFailures.shift()) return write(key, json);
      context.rejectedValues.push({ json, storedJson: entries[key] });
      throw new Error(`Injected write failure for key ${key}`);
    };
  }
}

async function acceptDisclaimer({ app, model }) {
  await app.runAction(settingsThunks.acceptDisclaimer());
  model.acceptDisclaimer(Date.now());
}

async function runBatch(context, batch) {
  const { app, model } = context;
  jest.setSystemTime(Date.now() + batch.elapsedMs);
  context.writeFailures = [...batch.writeFailures];
  app.storageFaults.writeDelayMs = batch.writeDelayMs;
  app.schedulerFaults.delayMs = batch.schedulingDelayMs;

  const modelUpdates = [];
  for (const action of batch.actions) {
    modelUpdates.push(dispatchAction(context, action));
    await advanceTime(DISPATCH_INTERVAL_MS);
  }
  await advanceTime(BATCH_TIMEOUT_MS);
  for (const updateModel of modelUpdates) await updateModel();

  context.writeFailures = [];
  app.storageFaults.writeDelayMs = 0;
  app.schedulerFaults.delayMs = 0;
  if (batch.deletesAllData) {
    await app.runAction(deleteAllData());
    model.deleteAllData(Date.now());
    context.expectedFailureCount = 0;
    await acceptDisclaimer(context);
  }
  if (batch.restartsApp) {
    await app.restartApp();
    model.restartApp();
    context.restartCount += 1;
  }
}

function expectValidNotifications({ app, expectedFailureCount }) {
  const fireTimes = app.notificationCenter.listPending().map(({ fireAt }) => fireAt.getTime());
  expect(fireTimes).toEqual([...new Set(fireTimes)]);
  expect(fireTimes.length).toBeLessThanOrEqual(48);
  const failureKinds = app.listDeliveredKinds().filter((kind) => kind === 'saveFailure');
  expect(failureKinds).toHaveLength(expectedFailureCount);
}

async function expectStateToMatchModel({ app, model }) {
  await app.dispatch(loadPartitions('lifts', app.getState().lifts.utcDays));
  await app.dispatch(loadPartitions('skinChecks', app.getState().skinChecks.utcDays));
  expect(app.getState().settings).toMatchObject(model.settings);
  expect(app.listLifts()).toMatchObject(sortNewestFirst(model.lifts));
  expect(listSkinChecks(app)).toMatchObject(sortNewestFirst(model.skinChecks));
  expect(app.listAreaRecords()).toMatchObject(model.areas);
}

async function assertActionSequence(timeZone, startTime, batches) {
  setTimeZone(timeZone);
  setTime(startTime);
  const context = {
    app: await launchHarness({ entries: {} }),
    model: new SavedDataModel(Date.now()),
    deliveredIds: new Set(),
    rejectedValues: [],
    writeFailures: [],
    dispatchCount: 0,
    expectedFailureCount: 0,
    restartCount: 0,
  };
  injectWriteFailures(context);
  await acceptDisclaimer(context);

  for (const batch of batches) {
    await runBatch(context, batch);
    expectValidNotifications(context);
  }
  await expectStateToMatchModel(context);
  await context.app.restartApp();
  await expectStateToMatchModel(context);
}

it('holds exactly what was reported as saved, before and after a restart', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('UTC', 'Pacific/Honolulu', 'Asia/Kathmandu'),
    fc.constantFrom('10:00', '21:59:59', '23:59:59', '2027-01-08T23:59:59Z'),
    fc.array(batchArbitrary, { maxLength: 12, size: 'max' }),
    assertActionSequence,
  );
  await fc.assert(property, getPropertyOptions(50));
});
