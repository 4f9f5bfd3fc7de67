import { StyleSheet, View } from 'react-native';

import type { SummaryDay } from '../../domain/summary';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { formatCount } from '../../utils/formatCount';
import { formatDayKey } from '../../utils/formatDate';
import { ThemedText } from '../common/ThemedText';

export const CELL_COLORS = {
  goalMet: { background: 'primary', foreground: 'onPrimary' },
  halfGoalMet: { background: 'primaryContainer', foreground: 'primary' },
  other: { background: 'background', foreground: 'onSurfaceVariant' },
} as const;

function getCellColors(liftCount: number, dailyGoal: number) {
  if (liftCount >= dailyGoal) return CELL_COLORS.goalMet;
  return liftCount >= dailyGoal / 2 ? CELL_COLORS.halfGoalMet : CELL_COLORS.other;
}

function getCountText({ liftCount, isBeforeFirstLaunch }: SummaryDay) {
  if (liftCount === null) return { visible: '?', spoken: "couldn't be read" };
  if (isBeforeFirstLaunch && liftCount === 0) return { visible: '–', spoken: 'before first use' };
  return { visible: liftCount, spoken: formatCount(liftCount, 'lift') };
}

interface CalendarCellProps {
  day: SummaryDay;
  dailyGoal: number;
  isRow: boolean;
}

export function CalendarCell({ day, dailyGoal, isRow }: CalendarCellProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = getCellColors(day.liftCount ?? 0, dailyGoal);
  const countText = getCountText(day);
  const gridPattern = day.dayKey.endsWith('-01') ? 'MMM' : 'd';
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatDayKey(day.dayKey, 'EEEE d MMMM')}, ${countText.spoken}`}
      style={[styles.cell, isRow && styles.row, { backgroundColor: colors[background] }]}
    >
      <ThemedText variant="caption" color={foreground}>
        {formatDayKey(day.dayKey, isRow ? 'EEE d MMM' : gridPattern)}
      </ThemedText>
      <ThemedText variant="bodyBold" color={foreground}>
        {countText.visible}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', margin: 2, paddingVertical: 3, borderRadius: 8 },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.medium },
});
