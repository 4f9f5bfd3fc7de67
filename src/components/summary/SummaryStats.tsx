import { StyleSheet, View } from 'react-native';

import { calculateSummaryTotals, type SummaryDay } from '../../domain/summary';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { formatCount, pluralize } from '../../utils/formatCount';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';

/** Keeps one decimal below 10, so that a few lifts do not round to an average of 0. */
function roundAverage(average: number): number {
  return Number(average.toFixed(average < 10 ? 1 : 0));
}

interface SummaryStatsProps {
  days: SummaryDay[];
  dailyGoal: number;
}

export function SummaryStats({ days, dailyGoal }: SummaryStatsProps) {
  const { isLargeText, isNarrow } = useLayoutMetrics();
  const totals = calculateSummaryTotals(days, dailyGoal);
  const stats = [
    {
      icon: 'arrow-up',
      value: roundAverage(totals.averageLiftCount),
      noun: 'lift',
      suffix: 'a day',
    },
    { icon: 'flag', value: totals.goalDayCount, noun: 'day', suffix: `at ${dailyGoal}+` },
    { icon: 'eye', value: totals.skinCheckDayCount, noun: 'day', suffix: 'checked' },
  ] as const;

  return (
    <>
      <View style={[styles.stats, !isLargeText && styles.row]}>
        {stats.map(({ icon, value, noun, suffix }) => {
          const label = `${pluralize(value, noun)} ${suffix}`;
          return (
            <Card
              key={icon}
              accessible
              role="group"
              aria-label={`${value} ${label}`}
              hasPadding={false}
              style={[styles.card, isLargeText ? styles.wideCard : styles.equalWidth]}
            >
              <IconTile isRound name={icon} />
              <ThemedText variant="title">{value}</ThemedText>
              <ThemedText isCentered variant={isNarrow && !isLargeText ? 'caption' : 'secondary'}>
                {label}
              </ThemedText>
            </Card>
          );
        })}
      </View>
      {totals.averagedDayCount < days.length && (
        <Footnote>{`The average covers ${formatCount(totals.averagedDayCount, 'day')} of using Sitwell.`}</Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stats: { gap: SPACING.small },
  row: { flexDirection: 'row' },
  card: {
    alignItems: 'center',
    paddingHorizontal: SPACING.extraSmall,
    paddingVertical: SPACING.medium,
  },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.large,
  },
  equalWidth: { flex: 1 },
});
