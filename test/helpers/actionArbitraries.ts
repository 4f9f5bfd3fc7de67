import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../src/domain/time';

const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 });
const severity = fc.constantFrom('watch', 'mild', 'moderate', 'severe');
const areaFields = {
  pointId: fc.constantFrom('sacrum', 'heel-left'),
  openedOn: fc.constantFrom('2026-12-31', '2027-01-05'),
};
const settingsChanges = fc.oneof(
  fc.record({ intervalMin: fc.constantFrom(10, 30, 45, 120) }),
  fc.record({ quietEnabled: fc.boolean() }),
  fc.record({ quietStart: fc.constantFrom('21:15', '00:00') }),
  fc.record({ quietEnd: fc.constantFrom('06:30', '11:00') }),
  fc.record({ sound: fc.boolean(), morningCheckEnabled: fc.boolean() }),
  fc.constantFrom(
    { isDailyGoalCustom: false },
    { quietHoursOverride: null },
    { holdDurationSeconds: 60 },
  ),
);

/** `target` names the kind of existing record that the action receives as its first parameter. */
function createActionArbitrary(name, { target = null, parameters = [], weight = 2 } = {}) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    target: fc.constant(target),
    targetIndex: fc.nat(20),
    parameters: fc.tuple(...parameters),
  });
  return { arbitrary, weight };
}

const actionArbitrary = fc.oneof(
  createActionArbitrary('logLift', { weight: 6 }),
  createActionArbitrary('handleLiftDone', { parameters: [fc.nat(4)], weight: 6 }),
  createActionArbitrary('logBackdatedLift', {
    parameters: [fc.record({ ageDays: fc.nat(12), note: fc.option(text) })],
    weight: 4,
  }),
  createActionArbitrary('updateLiftNote', { target: 'lift', parameters: [fc.option(text)] }),
  createActionArbitrary('deleteLift', { target: 'lift', weight: 3 }),
  createActionArbitrary('logSkinCheck', { weight: 3 }),
  createActionArbitrary('deleteSkinCheck', { target: 'skinCheck' }),
  createActionArbitrary('createArea', {
    parameters: [fc.record({ ...areaFields, severity, note: fc.option(text, { nil: '' }) })],
    weight: 4,
  }),
  createActionArbitrary('addAreaNote', { target: 'area', parameters: [text] }),
  createActionArbitrary('changeAreaSeverity', { target: 'area', parameters: [severity, text] }),
  createActionArbitrary('correctArea', { target: 'area', parameters: [fc.record(areaFields)] }),
  createActionArbitrary('resolveArea', { target: 'area' }),
  createActionArbitrary('reopenArea', { target: 'area' }),
  createActionArbitrary('deleteArea', { target: 'area', weight: 1 }),
  createActionArbitrary('updateSettings', { parameters: [settingsChanges], weight: 4 }),
  createActionArbitrary('stepDailyGoal', { parameters: [fc.constantFrom(-1, 1, -200, 200)] }),
  createActionArbitrary('pauseReminders', { parameters: [fc.constantFrom(30, 240)] }),
  createActionArbitrary('resumeReminders'),
  createActionArbitrary('overrideQuietHours', { parameters: [fc.constantFrom(60, 240)] }),
  createActionArbitrary('correctFutureTimestamps', { weight: 1 }),
);

/** Generates `true` once for every `falseWeight` times that it generates `false`. */
function createFlagArbitrary(falseWeight) {
  return fc.oneof(fc.constant(true), { weight: falseWeight, arbitrary: fc.constant(false) });
}

/** A batch is a group of overlapping actions, with the faults and the events around it. */
export const batchArbitrary = fc.record({
  elapsedMs: fc.oneof(fc.nat(3000), fc.nat(6 * HOUR_MS), fc.nat(9 * DAY_MS)),
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 5 }),
  writeFailures: fc.array(fc.constantFrom(false, false, true), { maxLength: 5 }),
  writeDelayMs: fc.constantFrom(0, 7, 40),
  schedulingDelayMs: fc.constantFrom(0, 25),
  deletesAllData: createFlagArbitrary(25),
  restartsApp: createFlagArbitrary(3),
});
