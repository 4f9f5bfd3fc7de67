import { getISODay } from 'date-fns/getISODay';
import { StyleSheet, View } from 'react-native';

import type { SummaryDay } from '../../domain/summary';
import { parseDayKey } from '../../domain/time';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { formatDayKey } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { CalendarCell, CELL_COLORS } from './CalendarCell';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
/** Just under a seventh, so that rounding never wraps the last column. */
const COLUMN_PERCENT = 14.28;
const LEGEND = [
  { label: 'Goal met', color: CELL_COLORS.goalMet.background },
  { label: 'Half or more', color: CELL_COLORS.halfGoalMet.background },
] as const;

interface LiftCalendarProps {
  firstDayKey: string;
  days: SummaryDay[];
  dailyGoal: number;
}

/** Daily lift counts in weeks from Monday, or as a list when the text is too large for a grid. */
export function LiftCalendar({ firstDayKey, days, dailyGoal }: LiftCalendarProps) {
  const { colors } = useAppTheme();
  const { isLargeText } = useLayoutMetrics();
  const todayKey = useTodayKey();
  const leadingColumnCount = getISODay(parseDayKey(firstDayKey)) - 1;
  const period = [firstDayKey, todayKey].map((dayKey) => formatDayKey(dayKey, 'd MMM')).join(' – ');

  return (
    <Card>
      <SplitRow>
        <ThemedText role="heading" variant="heading">
          Lifts logged
        </ThemedText>
        <ThemedText variant="secondary">{period}</ThemedText>
      </SplitRow>
      {!isLargeText && (
        <View aria-hidden style={styles.grid}>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <ThemedText key={index} isCentered variant="secondary" style={styles.column}>
              {initial}
            </ThemedText>
          ))}
        </View>
      )}
      <View style={!isLargeText && styles.grid}>
        <View style={{ width: `${leadingColumnCount * COLUMN_PERCENT}%` }} />
        {days.map((day) => (
          <View key={day.dayKey} style={!isLargeText && styles.column}>
            <CalendarCell day={day} dailyGoal={dailyGoal} isRow={isLargeText} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <ThemedText variant="secondary">{label}</ThemedText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.extraSmall },
  column: { width: `${COLUMN_PERCENT}%` },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.large },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 16, height: 16, borderRadius: 4 },
});
