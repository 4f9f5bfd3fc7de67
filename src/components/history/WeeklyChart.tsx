import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { CHART_DAY_COUNT } from '../../domain/lifts';
import { listDayKeys } from '../../domain/time';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useAppSelector } from '../../state/hooks';
import { selectLiftCountsByDay } from '../../state/slices/liftsSlice';
import { selectSettings } from '../../state/slices/settingsSlice';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { formatDayKey } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { GoalLine, HorizontalBars, VerticalBars } from './ChartBars';

export function WeeklyChart() {
  const todayKey = useTodayKey();
  const { contentWidth, isLargeText } = useLayoutMetrics();
  const { dailyGoal } = useAppSelector(selectSettings);
  const liftCounts = useAppSelector(selectLiftCountsByDay);

  const getDayName = (dayKey: string, pattern: string) =>
    dayKey === todayKey ? 'Today' : formatDayKey(dayKey, pattern);
  const days = listDayKeys(todayKey, CHART_DAY_COUNT).map((dayKey) => ({
    label: getDayName(dayKey, 'EEE'),
    spokenLabel: getDayName(dayKey, 'EEEE'),
    liftCount: liftCounts.get(dayKey) ?? 0,
    isToday: dayKey === todayKey,
  }));
  const spokenCounts = days.map(
    (day) => `${day.spokenLabel} ${formatCount(day.liftCount, 'lift')}`,
  );
  const Bars = isLargeText ? HorizontalBars : VerticalBars;

  return (
    <Card
      accessible
      role="img"
      aria-label={`Last 7 days. Goal ${dailyGoal}. ${spokenCounts.join(', ')}`}
    >
      <SplitRow>
        <ThemedText variant="heading">Last 7 days</ThemedText>
        <View style={styles.legend}>
          <Svg width={23} height={2}>
            <GoalLine x1={0} x2={23} y1={1} y2={1} />
          </Svg>
          <ThemedText variant="secondary">{`Goal ${dailyGoal}`}</ThemedText>
        </View>
      </SplitRow>
      <Bars days={days} dailyGoal={dailyGoal} width={contentWidth - 2 * SPACING.large} />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
