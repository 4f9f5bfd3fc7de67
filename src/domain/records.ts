import * as z from 'zod';

// Hermes evaluates generated code slowly, so schemas must not compile their parsers.
z.config({ jitless: true });

export const MIN_DAILY_GOAL = 1;
export const MAX_DAILY_GOAL = 200;
export const INTERVAL_OPTIONS_MINUTES = [10, 15, 20, 30, 45, 60, 120] as const;
export const HOLD_OPTIONS_SECONDS = [30, 60, 120, 180] as const;
/** Ascending order. */
export const SEVERITIES = ['watch', 'mild', 'moderate', 'severe'] as const;
export const POINT_IDS = [
  'occiput',
  'scapula-left',
  'scapula-right',
  'elbow-left',
  'elbow-right',
  'sacrum',
  'coccyx',
  'ischial-left',
  'ischial-right',
  'heel-left',
  'heel-right',
  'trochanter-right',
  'trochanter-left',
  'knee-right',
  'knee-left',
  'ankle-right',
  'ankle-left',
  'toes-right',
  'toes-left',
] as const;

const dateTimeSchema = z.iso.datetime();
const dayKeySchema = z.iso.date();
const timeOfDaySchema = z.iso.time({ precision: -1 });
const periodSchema = z.object({ startAt: dateTimeSchema, endAt: dateTimeSchema });
export const severitySchema = z.enum(SEVERITIES);
export const pointIdSchema = z.enum(POINT_IDS);

export const settingsSchema = z.object({
  intervalMin: z.literal(INTERVAL_OPTIONS_MINUTES),
  dailyGoal: z.int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL),
  isDailyGoalCustom: z.boolean(),
  quietEnabled: z.boolean(),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  sound: z.boolean(),
  vibrate: z.boolean(),
  disclaimerAcceptedAt: dateTimeSchema.nullable(),
  cycleAnchor: dateTimeSchema,
  firstLaunchOn: dayKeySchema,
  pause: periodSchema.nullable(),
  quietHoursOverride: periodSchema.nullable(),
  holdDurationSeconds: z.literal(HOLD_OPTIONS_SECONDS).nullable(),
  morningCheckEnabled: z.boolean(),
  morningCheckTime: timeOfDaySchema,
  eveningCheckEnabled: z.boolean(),
  eveningCheckTime: timeOfDaySchema,
});

export const liftEventSchema = z.object({
  id: z.string(),
  at: dateTimeSchema,
  note: z.string().nullable(),
  wasOverdue: z.boolean(),
  // The value is recomputed from `at` on load, so its format is not checked.
  dayKey: z.string(),
});

export const skinCheckSchema = liftEventSchema.pick({ id: true, at: true, dayKey: true });

export const skinAreaSchema = z.object({
  id: z.string(),
  pointId: pointIdSchema,
  severity: severitySchema,
  status: z.enum(['active', 'resolved']),
  openedOn: dayKeySchema,
  resolvedOn: dayKeySchema.nullable(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export const areaNoteSchema = z.object({
  id: z.string(),
  areaId: z.string(),
  at: dateTimeSchema,
  text: z.string(),
  severityChange: z.object({ from: severitySchema, to: severitySchema }).nullable(),
  /** Present on the note that records a reopening. */
  previousResolvedOn: dayKeySchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Period = z.infer<typeof periodSchema>;
export type LiftEvent = z.infer<typeof liftEventSchema>;
export type SkinCheck = z.infer<typeof skinCheckSchema>;
export type Severity = z.infer<typeof severitySchema>;
export type PointId = z.infer<typeof pointIdSchema>;
export type SkinArea = z.infer<typeof skinAreaSchema>;
export type AreaNote = z.infer<typeof areaNoteSchema>;

export interface AreaRecord {
  area: SkinArea;
  /** In insertion order. */
  notes: AreaNote[];
}
