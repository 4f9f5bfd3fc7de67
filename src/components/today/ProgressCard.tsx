import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { calculateGoalPercent } from '../../domain/goal';
import { useClockSelector, useTodayKey } from '../../hooks/useClockSelector';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppSelector } from '../../state/hooks';
import { selectLatestLift, selectLiftCountsByDay } from '../../state/slices/liftsSlice';
import { selectSettings } from '../../state/slices/settingsSlice';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export function ProgressCard() {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const todayKey = useTodayKey();
  const { dailyGoal } = useAppSelector(selectSettings);
  const liftCount = useAppSelector(selectLiftCountsByDay).get(todayKey) ?? 0;
  const latestLift = useClockSelector(selectLatestLift);
  const percent = `${calculateGoalPercent(liftCount, dailyGoal)}%` as const;
  const goalText = `of ${formatCount(dailyGoal, 'lift')} today`;

  const progress = (
    <>
      <SplitRow style={styles.totals}>
        <ThemedText color="onSurfaceVariant" style={styles.countLine}>
          <ThemedText variant="title">{liftCount}</ThemedText> {goalText}
        </ThemedText>
        <ThemedText variant="title" color="primary">
          {percent}
        </ThemedText>
      </SplitRow>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.bar, { width: percent, backgroundColor: colors.primary }]} />
      </View>
    </>
  );

  if (latestLift?.dayKey !== todayKey) {
    return (
      <Card accessible style={styles.content}>
        {progress}
        {liftCount === 0 && <ThemedText variant="secondary">No lifts yet today</ThemedText>}
      </Card>
    );
  }
  const lastLiftText = `Last lift at ${formatTime(Date.parse(latestLift.at))}`;
  return (
    <Card hasPadding={false}>
      <Touchable
        aria-label={`${liftCount} ${goalText}, ${percent}, ${lastLiftText}`}
        style={styles.content}
        onPress={() => navigation.navigate('LiftActions', { lift: latestLift })}
      >
        {progress}
        <View style={styles.lastLift}>
          <ThemedText variant="secondary">{lastLiftText}</ThemedText>
          <Icon name="chevron-forward" size={20} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'stretch',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  totals: { alignItems: 'baseline' },
  countLine: { lineHeight: 34 },
  bar: { height: 10, overflow: 'hidden', borderRadius: RADIUS.full },
  lastLift: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
