import { useEffect, useState } from 'react';

import { FailedPartitionRow } from '../components/common/FailedPartitionRow';
import { LoadingIndicator } from '../components/common/LoadingIndicator';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StackHeader } from '../components/common/StackHeader';
import { LiftCalendar } from '../components/summary/LiftCalendar';
import { SummaryAreas } from '../components/summary/SummaryAreas';
import { SummaryStats } from '../components/summary/SummaryStats';
import { SUMMARY_OPTIONS_DAYS } from '../domain/summary';
import { addDaysToDayKey } from '../domain/time';
import { useTodayKey } from '../hooks/useClockSelector';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/slices/settingsSlice';
import { selectSummaryData } from '../state/slices/summarySelectors';
import { loadSummaryData } from '../state/slices/summaryThunks';

const PERIOD_OPTIONS = SUMMARY_OPTIONS_DAYS.map((value) => ({ value, label: `${value} days` }));

export function SummaryScreen() {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  const [dayCount, setDayCount] = useState(30);
  const { dailyGoal } = useAppSelector(selectSettings);
  const summary = useAppSelector((state) => selectSummaryData(state, todayKey, dayCount));
  const firstDayKey = addDaysToDayKey(todayKey, 1 - dayCount);

  useEffect(() => {
    void dispatch(loadSummaryData(todayKey, dayCount));
  }, [dayCount, dispatch, todayKey]);

  return (
    <Screen header={<StackHeader title="Summary" />}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {summary ? (
        <>
          {summary.failedPartitions.length > 0 && (
            <Notice
              title="Some days couldn't be read"
              message="They are left out of these figures."
            />
          )}
          {summary.failedPartitions.map((partition) => (
            <FailedPartitionRow key={partition.collection + partition.utcDay} {...partition} />
          ))}
          <SummaryStats days={summary.days} dailyGoal={dailyGoal} />
          <LiftCalendar firstDayKey={firstDayKey} days={summary.days} dailyGoal={dailyGoal} />
          <SummaryAreas firstDayKey={firstDayKey} />
        </>
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
