import { useState } from 'react';

import type { AreaRecord } from '../domain/records';
import { useAppSelector } from '../state/hooks';
import { selectAreaRecordsById } from '../state/slices/areasSlice';

/** Returns the record of `areaId`, or the one from the first render while a deleted area exits. */
export function useAreaRecord(areaId: string): AreaRecord {
  const currentRecord = useAppSelector((state) => selectAreaRecordsById(state)[areaId]);
  const [initialRecord] = useState(currentRecord);
  const record = currentRecord ?? initialRecord;
  if (!record) throw new Error(`Area not found: areaId ${areaId}`);
  return record;
}
