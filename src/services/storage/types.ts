import type { AreaRecord, LiftEvent, PointId, Settings, SkinCheck } from '../../domain/records';
import type { Collection } from './keys';

/** The records of one UTC day. An invalid partition holds those that passed validation. */
export interface Partition<Item> {
  status: 'valid' | 'invalid' | 'unreadable';
  records: Item[];
}

export type PartitionsByDay<Item> = Record<string, Partition<Item>>;

export interface PartitionSet<Item> {
  /** Every stored partition, newest first. */
  utcDays: string[];
  /** The partitions that have been read. */
  partitions: PartitionsByDay<Item>;
}

export interface StoredData {
  settings: Settings;
  lifts: PartitionSet<LiftEvent>;
  skinChecks: PartitionSet<SkinCheck>;
  areas: AreaRecord[];
}

export type ValueSubject =
  | { type: 'version' }
  | { type: 'settings' }
  | { type: Collection; utcDay: string }
  | { type: 'area'; pointId: PointId | undefined };

export interface InvalidValue {
  key: string;
  subject: ValueSubject;
  /** The value without its invalid records, or null when nothing remains. */
  validPart: unknown;
}

export type LoadFailure =
  | { status: 'unreadable' }
  | { status: 'newerVersion' }
  | { status: 'invalid'; invalidValues: InvalidValue[] };

export type LoadResult = { status: 'ready'; data: StoredData } | LoadFailure;
