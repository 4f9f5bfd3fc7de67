import { getPointName } from '../data/pressurePoints';
import { formatFullDate } from '../utils/formatDate';
import type { AreaNote, AreaRecord, Severity, SkinArea } from './records';
import { getDayKey, toIsoString } from './time';

export interface ChangeContext {
  now: number;
  createId(): string;
}

export type NewArea = Pick<SkinArea, 'pointId' | 'severity' | 'openedOn'> & { note: string };
export type AreaCorrection = Pick<SkinArea, 'pointId' | 'openedOn'>;

/** The fields to set on an area, and the note that records why. */
export interface AreaChange {
  fields?: Partial<SkinArea>;
  text?: string;
  severityChange?: AreaNote['severityChange'];
  previousResolvedOn?: string;
}

export function applyAreaChange(
  { area, notes }: AreaRecord,
  { fields, text = '', severityChange = null, previousResolvedOn }: AreaChange,
  { now, createId }: ChangeContext,
): AreaRecord {
  const at = toIsoString(now);
  const hasNote = text !== '' || severityChange !== null;
  return {
    area: { ...area, ...fields, updatedAt: at },
    notes: hasNote
      ? [
          ...notes,
          { id: createId(), areaId: area.id, at, text, severityChange, previousResolvedOn },
        ]
      : notes,
  };
}

export function createAreaRecord({ note, ...fields }: NewArea, context: ChangeContext): AreaRecord {
  const createdAt = toIsoString(context.now);
  const area: SkinArea = {
    id: context.createId(),
    ...fields,
    status: 'active',
    resolvedOn: null,
    createdAt,
    updatedAt: createdAt,
  };
  return applyAreaChange({ area, notes: [] }, { text: note }, context);
}

export function getSeverityChange(area: SkinArea, severity: Severity, text: string): AreaChange {
  return { fields: { severity }, text, severityChange: { from: area.severity, to: severity } };
}

export function getResolveChange(now: number): AreaChange {
  return { fields: { status: 'resolved', resolvedOn: getDayKey(now) } };
}

export function getReopenChange({ resolvedOn }: SkinArea): AreaChange {
  if (!resolvedOn) return {};
  return {
    fields: { status: 'active', resolvedOn: null },
    previousResolvedOn: resolvedOn,
    text: `Reopened. It had been resolved on ${formatFullDate(resolvedOn)}.`,
  };
}

export function getCorrectionChange(area: SkinArea, fields: AreaCorrection): AreaChange {
  const sentences: string[] = [];
  if (fields.pointId !== area.pointId) {
    const [from, to] = [area.pointId, fields.pointId].map(getPointName);
    sentences.push(`Place corrected from ${from} to ${to}.`);
  }
  if (fields.openedOn !== area.openedOn) {
    const [from, to] = [area.openedOn, fields.openedOn].map(formatFullDate);
    sentences.push(`First noticed date corrected from ${from} to ${to}.`);
  }
  return { fields, text: sentences.join(' ') };
}
