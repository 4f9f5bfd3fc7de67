import { useState } from 'react';

import { useTodayKey } from '../../hooks/useClockSelector';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../state/hooks';
import type { FailedPartition } from '../../state/slices/liftLogSelectors';
import { loadLiftPartitions, removeInvalidLifts } from '../../state/slices/liftsThunks';
import { formatDate } from '../../utils/formatDate';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface FailedPartitionRowProps extends FailedPartition {
  dayKey: string;
}

/** Stands in for a day that did not load. A tap retries the read, or offers to repair the value. */
export function FailedPartitionRow({ dayKey, utcDay, status }: FailedPartitionRowProps) {
  const dispatch = useAppDispatch();
  const save = useSave();
  const date = formatDate(dayKey, useTodayKey(), 'd MMMM');
  const [isConfirming, setIsConfirming] = useState(false);

  const row =
    status === 'invalid'
      ? {
          title: `Lifts on ${date} are damaged`,
          subtitle: 'Tap to repair',
          onPress: () => setIsConfirming(true),
        }
      : {
          title: `Couldn't read lifts on ${date}`,
          subtitle: 'Try again',
          onPress: () => void dispatch(loadLiftPartitions([utcDay])),
        };
  return (
    <>
      <RowGroup>
        <ListRow leading={<IconTile name="warning" tone="error" />} {...row} />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`Repair ${date}?`}
          message="Sitwell removes the lifts it can't read from that day. Everything else stays."
          confirmLabel="Keep the rest"
          onConfirm={() => void save(removeInvalidLifts(utcDay), 'Repaired')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
