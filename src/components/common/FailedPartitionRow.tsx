import { useState } from 'react';

import { COLLECTION_LABELS } from '../../data/collections';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../state/hooks';
import type { FailedPartition } from '../../state/partitionSets';
import { loadPartitions, repairPartition } from '../../state/slices/partitionThunks';
import { formatDate } from '../../utils/formatDate';
import { ConfirmDialog } from './ConfirmDialog';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/** Represents a day that did not load. A tap retries the read, or offers to repair the value. */
export function FailedPartitionRow({ collection, dayKey, utcDay, status }: FailedPartition) {
  const dispatch = useAppDispatch();
  const save = useSave();
  const date = formatDate(dayKey, useTodayKey(), 'd MMMM');
  const [isConfirming, setIsConfirming] = useState(false);

  const label = COLLECTION_LABELS[collection];
  const row =
    status === 'invalid'
      ? {
          title: `${label} on ${date} are damaged`,
          subtitle: 'Tap to repair',
          onPress: () => setIsConfirming(true),
        }
      : {
          title: `Couldn't read ${label.toLowerCase()} on ${date}`,
          subtitle: 'Try again',
          onPress: () => void dispatch(loadPartitions(collection, [utcDay])),
        };
  return (
    <>
      <RowGroup>
        <ListRow leading={<IconTile name="warning" tone="error" />} {...row} />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`Repair ${date}?`}
          message="Sitwell removes the records it can't read from that day. Everything else stays."
          confirmLabel="Keep the rest"
          onConfirm={() => void save(repairPartition(collection, utcDay), 'Repaired')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
