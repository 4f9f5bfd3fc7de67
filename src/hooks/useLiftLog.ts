import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectLiftLogSections } from '../state/slices/liftLogSelectors';
import { selectLiftSet } from '../state/slices/liftsSlice';
import { loadPartitions } from '../state/slices/partitionThunks';

const PARTITIONS_PER_PAGE = 7;

/** Pages through the stored lifts, newest first. */
export function useLiftLog() {
  const dispatch = useAppDispatch();
  const [partitionCount, setPartitionCount] = useState(PARTITIONS_PER_PAGE);
  const { utcDays, partitions } = useAppSelector(selectLiftSet);
  const sections = useAppSelector((state) => selectLiftLogSections(state, partitionCount));
  const isLoading = utcDays.slice(0, partitionCount).some((utcDay) => !partitions[utcDay]);
  const hasOlderPage = partitionCount < utcDays.length;

  useEffect(() => {
    void dispatch(loadPartitions('lifts', utcDays.slice(0, partitionCount)));
  }, [dispatch, partitionCount, utcDays]);

  function loadOlderPage() {
    if (hasOlderPage && !isLoading) setPartitionCount(partitionCount + PARTITIONS_PER_PAGE);
  }

  return { sections, isLoading, hasOlderPage, isEmpty: utcDays.length === 0, loadOlderPage };
}
