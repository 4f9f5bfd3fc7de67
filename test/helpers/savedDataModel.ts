// An independent model of what the user was told was saved. It imports nothing from src/.

const DOUBLE_TAP_TIMEOUT_MS = 3000;
const MINUTE_MS = 60_000;

const toIsoString = (instant) => new Date(instant).toISOString();
const getLocalDate = (instant) =>
  toIsoString(instant - new Date(instant).getTimezoneOffset() * MINUTE_MS).slice(0, 10);
const getLocalTime = (instant) => new Date(instant).toTimeString().slice(0, 5);
const parseMinutes = (timeOfDay) => Date.parse(`1970-01-01T${timeOfDay}Z`) / MINUTE_MS;

function getMinutesUntil(now, timeOfDay) {
  return (parseMinutes(timeOfDay) - parseMinutes(getLocalTime(now)) + 1440) % 1440 || 1440;
}

function createInitialData(now) {
  return {
    settings: {
      intervalMin: 30,
      dailyGoal: 30,
      isDailyGoalCustom: false,
      quietEnabled: true,
      quietStart: '22:00',
      quietEnd: '07:00',
      sound: true,
      holdDurationSeconds: null,
      morningCheckEnabled: false,
      disclaimerAcceptedAt: null,
      cycleAnchor: toIsoString(now),
      pause: null,
      quietHoursOverride: null,
    },
    lifts: [],
    skinChecks: [],
    areas: [],
    lastPressedLift: null,
  };
}

/** Records are identified by their times, because the app generates their ids. */
export class SavedDataModel {
  constructor(now) {
    this.deleteAllData(now);
  }

  deleteAllData(now) {
    Object.assign(this, createInitialData(now));
  }

  restartApp() {
    this.lastPressedLift = null;
  }

  acceptDisclaimer(now) {
    const at = toIsoString(now);
    Object.assign(this.settings, { disclaimerAcceptedAt: at, cycleAnchor: at });
  }

  updateSettings(now, changes) {
    const { settings } = this;
    const previousIntervalMin = settings.intervalMin;
    const wasQuiet = this.isQuietAt(now);
    Object.assign(settings, changes);
    if (wasQuiet && !this.isQuietAt(now)) settings.cycleAnchor = toIsoString(now);
    if (settings.intervalMin !== previousIntervalMin) settings.cycleAnchor = toIsoString(now);
    if (!settings.quietEnabled) settings.quietHoursOverride = null;
    if (settings.isDailyGoalCustom) return;
    const wakingMinutes = settings.quietEnabled
      ? (parseMinutes(settings.quietStart) - parseMinutes(settings.quietEnd) + 1440) % 1440
      : 1440;
    settings.dailyGoal = Math.floor(wakingMinutes / settings.intervalMin);
  }

  /** Changes nothing, because the clock only advances in the generated sequences. */
  correctFutureTimestamps() {}

  stepDailyGoal(now, step) {
    const dailyGoal = Math.max(1, Math.min(200, this.settings.dailyGoal + step));
    this.updateSettings(now, { dailyGoal, isDailyGoalCustom: true });
  }

  pauseReminders(now, durationMin) {
    const endAt = toIsoString(now + durationMin * MINUTE_MS);
    this.settings.pause = { startAt: toIsoString(now), endAt };
  }

  resumeReminders(now) {
    Object.assign(this.settings, { pause: null, cycleAnchor: toIsoString(now) });
  }

  isQuietAt(now) {
    const { quietEnabled, quietStart, quietEnd, quietHoursOverride } = this.settings;
    const isOverridden = now < Date.parse(quietHoursOverride?.endAt);
    return (
      quietEnabled &&
      !isOverridden &&
      getMinutesUntil(now, quietEnd) < getMinutesUntil(now, quietStart)
    );
  }

  overrideQuietHours(now, durationMin) {
    const { quietEnabled, quietEnd } = this.settings;
    if (!quietEnabled) return;
    if (this.isQuietAt(now)) this.resumeReminders(now);
    const quietEndAt = now - (now % MINUTE_MS) + getMinutesUntil(now, quietEnd) * MINUTE_MS;
    const endAt = toIsoString(
      Math.min(quietEndAt, now - (now % MINUTE_MS) + (durationMin + 1) * MINUTE_MS - 1),
    );
    this.settings.quietHoursOverride = { startAt: toIsoString(now), endAt };
  }

  logLift(now) {
    if (!this.settings.disclaimerAcceptedAt) return;
    if (now - Date.parse(this.lastPressedLift?.at) < DOUBLE_TAP_TIMEOUT_MS) return;
    this.lastPressedLift = this.logBackdatedLift(now, { at: now, note: null });
  }

  logBackdatedLift(_now, { at, note }) {
    const lift = { at: toIsoString(at), dayKey: getLocalDate(at), note };
    this.lifts.push(lift);
    return lift;
  }

  updateLiftNote(_now, { at }, note) {
    const lift = this.lifts.find((candidate) => candidate.at === at);
    if (lift) lift.note = note;
  }

  deleteLift(_now, { at }) {
    this.lifts = this.lifts.filter((lift) => lift.at !== at);
    if (this.lastPressedLift?.at === at) this.lastPressedLift = null;
  }

  logSkinCheck(now) {
    const isDoubleTap = now - Date.parse(this.skinChecks.at(-1)?.at) < DOUBLE_TAP_TIMEOUT_MS;
    if (isDoubleTap) this.skinChecks.pop();
    this.skinChecks.push({ at: toIsoString(now), dayKey: getLocalDate(now) });
  }

  deleteSkinCheck(_now, { at }) {
    this.skinChecks = this.skinChecks.filter((check) => check.at !== at);
  }

  createArea(now, { note, ...fields }) {
    const area = { ...fields, status: 'active', resolvedOn: null, createdAt: toIsoString(now) };
    this.areas.push({ area, notes: note ? [{ text: note }] : [] });
  }

  findArea({ createdAt }) {
    return this.areas.find(({ area }) => area.createdAt === createdAt);
  }

  addAreaNote(_now, target, text) {
    this.findArea(target).notes.push({ text, severityChange: null });
  }

  changeAreaSeverity(_now, target, severity, text) {
    const { area, notes } = this.findArea(target);
    notes.push({ text, severityChange: { from: area.severity, to: severity } });
    area.severity = severity;
  }

  resolveArea(now, target) {
    const { area } = this.findArea(target);
    Object.assign(area, { status: 'resolved', resolvedOn: area.resolvedOn ?? getLocalDate(now) });
  }

  reopenArea(_now, target) {
    const { area, notes } = this.findArea(target);
    if (area.resolvedOn) notes.push({ text: expect.stringContaining('Reopened') });
    Object.assign(area, { status: 'active', resolvedOn: null });
  }

  correctArea(_now, target, correction) {
    const { area, notes } = this.findArea(target);
    const isChanged = correction.pointId !== area.pointId || correction.openedOn !== area.openedOn;
    if (isChanged) notes.push({ text: expect.stringContaining('corrected') });
    Object.assign(area, correction);
  }

  deleteArea(_now, target) {
    this.areas = this.areas.filter((record) => record !== this.findArea(target));
  }
}
