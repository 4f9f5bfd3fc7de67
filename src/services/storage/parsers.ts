import { COLLECTION, parse as parsePartialJson } from 'partial-json';
import * as z from 'zod';

import {
  areaNoteSchema,
  type AreaRecord,
  liftEventSchema,
  type PointId,
  pointIdSchema,
  type Settings,
  settingsSchema,
  type SkinArea,
  skinAreaSchema,
  skinCheckSchema,
} from '../../domain/records';
import { getDayKey, parseDayKey } from '../../domain/time';
import type { Collection, CollectionRecords } from './keys';

/** When `isValid` is false, `value` holds the part of the stored value that passed validation. */
export interface ParseResult<Value> {
  isValid: boolean;
  value: Value;
}

const RECORD_SCHEMAS: { [Name in Collection]: z.ZodType<CollectionRecords[Name]> } = {
  lifts: liftEventSchema,
  skinChecks: skinCheckSchema,
};
const versionSchema = z.int().positive();
const fieldsSchema = z.record(z.string(), z.unknown()).catch({});
const recoverableAreaSchema = skinAreaSchema.omit({ id: true, status: true }).extend({
  resolvedOn: skinAreaSchema.shape.resolvedOn.catch(null),
  createdAt: skinAreaSchema.shape.createdAt.nullable().catch(null),
  updatedAt: skinAreaSchema.shape.updatedAt.nullable().catch(null),
});

/** Returns the complete fields and items before the first syntax error, if there are any. */
function parseJsonPrefix(json: string): unknown {
  try {
    return parsePartialJson(json, COLLECTION);
  } catch {
    return undefined;
  }
}

function parseJson(json: string): ParseResult<unknown> {
  try {
    return { isValid: true, value: JSON.parse(json) };
  } catch {
    return { isValid: false, value: parseJsonPrefix(json) };
  }
}

function parseArray<Item>(schema: z.ZodType<Item>, items: unknown): ParseResult<Item[]> {
  if (!Array.isArray(items)) return { isValid: false, value: [] };
  const value = items
    .map((item) => schema.safeParse(item).data)
    .filter((item) => item !== undefined);
  return { isValid: value.length === items.length, value };
}

export function parseVersion(json: string): number | undefined {
  return versionSchema.safeParse(parseJson(json).value).data;
}

/** Replaces each invalid field with its value in `defaults`. */
export function parseSettings(json: string, defaults: Settings): ParseResult<Settings> {
  const parsed = parseJson(json);
  const fields = fieldsSchema.parse(parsed.value);
  const fieldNames = settingsSchema.keyof().options;
  const validEntries = fieldNames
    .filter((name) => settingsSchema.shape[name].safeParse(fields[name]).success)
    .map((name) => [name, fields[name]]);
  return {
    isValid: parsed.isValid && validEntries.length === fieldNames.length,
    value: { ...defaults, ...Object.fromEntries(validEntries) },
  };
}

/** Recomputes each `dayKey` in the current zone. A missing key (`null`) is an empty partition. */
export function parsePartition<Name extends Collection>(
  collection: Name,
  json: string | null,
): ParseResult<CollectionRecords[Name][]> {
  const parsed = parseJson(json ?? '[]');
  const records = parseArray(RECORD_SCHEMAS[collection], parsed.value);
  for (const record of records.value) record.dayKey = getDayKey(Date.parse(record.at));
  return { isValid: parsed.isValid && records.isValid, value: records.value };
}

/**
 * Returns the area in `value` if its point, severity and `openedOn` are intact. Other invalid
 * fields are rebuilt, and an area without a valid `resolvedOn` is active.
 */
function recoverArea(areaId: string, value: unknown): SkinArea | undefined {
  const fields = recoverableAreaSchema.safeParse(value).data;
  if (!fields) return undefined;
  const createdAt = fields.createdAt ?? parseDayKey(fields.openedOn).toISOString();
  const status = fields.resolvedOn ? 'resolved' : 'active';
  return { id: areaId, ...fields, status, createdAt, updatedAt: fields.updatedAt ?? createdAt };
}

/** Parses the value stored under the key of `areaId`. The result is null when the area is lost. */
export function parseAreaRecord(areaId: string, json: string): ParseResult<AreaRecord | null> {
  const parsed = parseJson(json);
  const fields = fieldsSchema.parse(parsed.value);
  const storedArea = skinAreaSchema.safeParse(fields.area).data;
  const isAreaValid =
    storedArea?.id === areaId &&
    (storedArea.status === 'resolved') === (storedArea.resolvedOn !== null);
  const area = isAreaValid ? storedArea : recoverArea(areaId, fields.area);
  if (!area) return { isValid: false, value: null };
  const notes = parseArray(areaNoteSchema, fields.notes);
  return {
    isValid: parsed.isValid && isAreaValid && notes.isValid,
    value: { area, notes: notes.value },
  };
}

/** Returns the point of an area value that failed validation, if that field is intact. */
export function parseAreaPointId(json: string): PointId | undefined {
  const schema = z.object({ area: z.object({ pointId: pointIdSchema }) });
  return schema.safeParse(parseJson(json).value).data?.area.pointId;
}
