import * as z from 'zod';

import { getLatestOpenedOn } from './areas';
import {
  MAX_DAILY_GOAL,
  MIN_DAILY_GOAL,
  pointIdSchema,
  SEVERITIES,
  type Severity,
  severitySchema,
  type SkinArea,
} from './records';
import { parseDayKey, setTimeOfDay } from './time';

export const MAX_LIFT_NOTE_LENGTH = 280;
export const MAX_AREA_NOTE_LENGTH = 1000;

const FUTURE_DATE_MESSAGE = "The date can't be in the future";
const DAILY_GOAL_MESSAGE = `Enter a whole number from ${MIN_DAILY_GOAL} to ${MAX_DAILY_GOAL}`;

/** Counts the code points of the trimmed `text`, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Removes the surrounding spaces and the final full stop that dictation adds. */
function normalizeDictation(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/\s*\.$/, '');
}

/** Converts Arabic-Indic (U+066x) and Persian (U+06Fx) digits to ASCII. */
function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

function createNoteSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Shorten the note to ${maxLength} characters`,
    );
}

const liftNoteSchema = createNoteSchema(MAX_LIFT_NOTE_LENGTH).transform((text) => text || null);
const areaNoteTextSchema = createNoteSchema(MAX_AREA_NOTE_LENGTH);

export const liftNoteFormSchema = z.object({ note: liftNoteSchema });

export function createBackdatedLiftFormSchema(getNow: () => number) {
  return z
    .object({ dayKey: z.string(), timeOfDay: z.string(), note: liftNoteSchema })
    .transform(({ dayKey, timeOfDay, note }) => ({
      at: setTimeOfDay(parseDayKey(dayKey), timeOfDay).getTime(),
      note,
    }))
    .refine(({ at }) => at <= getNow(), {
      path: ['timeOfDay'],
      error: "The time can't be in the future",
    });
}

export function createAreaFormSchema(todayKey: string) {
  return z.object({
    severity: z.enum(SEVERITIES, 'Choose how the area looks'),
    openedOn: z.string().refine((dayKey) => dayKey <= todayKey, FUTURE_DATE_MESSAGE),
    note: areaNoteTextSchema,
  });
}

export const areaNoteFormSchema = z.object({
  note: areaNoteTextSchema.min(1, 'Write a note first'),
});

export function createSeverityFormSchema(currentSeverity: Severity) {
  return z.object({
    severity: severitySchema.refine(
      (severity) => severity !== currentSeverity,
      'Choose a different level',
    ),
    note: areaNoteTextSchema,
  });
}

export function createAreaCorrectionFormSchema(area: SkinArea, todayKey: string) {
  const latestOpenedOn = getLatestOpenedOn(area, todayKey);
  const message = area.resolvedOn
    ? "The date can't be after the area was resolved"
    : FUTURE_DATE_MESSAGE;
  return z.object({
    pointId: pointIdSchema,
    openedOn: z.string().refine((dayKey) => dayKey <= latestOpenedOn, message),
  });
}

export const dailyGoalFormSchema = z.object({
  dailyGoal: z
    .string()
    .overwrite((text) => normalizeDigits(normalizeDictation(text)))
    .regex(/^\d+$/, DAILY_GOAL_MESSAGE)
    .transform(Number)
    .refine((goal) => goal >= MIN_DAILY_GOAL && goal <= MAX_DAILY_GOAL, DAILY_GOAL_MESSAGE),
});

export const deleteDataFormSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => normalizeDictation(text).toUpperCase() === 'DELETE',
      'Type the word DELETE to go ahead',
    ),
});
