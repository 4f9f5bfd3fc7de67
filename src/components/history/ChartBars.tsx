import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps, Rect } from 'react-native-svg';

import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';

const PLOT_HEIGHT = 136;
const MAX_BAR_WIDTH = 34;
const HORIZONTAL_PLOT_HEIGHT = 32;
/** Keeps a day without lifts visible as a flat bar. */
const MIN_BAR_LENGTH = 2;
/** Leaves room for the strokes at both ends of a plot. */
const PLOT_INSET = 2;

interface ChartDay {
  label: string;
  liftCount: number;
  isToday: boolean;
}

interface BarsProps {
  days: ChartDay[];
  dailyGoal: number;
  width: number;
}

/** Returns a function that maps a lift count to a bar length within `plotLength`. */
function createScale({ days, dailyGoal }: BarsProps, plotLength: number) {
  const maxCount = Math.max(dailyGoal, ...days.map((day) => day.liftCount));
  const range = plotLength - 2 * PLOT_INSET;
  return (liftCount: number) => Math.max(MIN_BAR_LENGTH, (liftCount / maxCount) * range);
}

export function GoalLine(lineProps: LineProps) {
  const { colors } = useAppTheme();
  return (
    <Line
      stroke={colors.onSurfaceVariant}
      strokeWidth={1.5}
      strokeDasharray={[5, 4]}
      {...lineProps}
    />
  );
}

interface BarProps {
  x: number;
  y: number;
  width: number;
  height: number;
  isGoalMet: boolean;
}

function Bar({ isGoalMet, ...frame }: BarProps) {
  const { colors } = useAppTheme();
  const radius = Math.min(8, frame.width / 2, frame.height / 2);
  return (
    <Rect
      testID="chart-bar"
      {...frame}
      rx={radius}
      fill={isGoalMet ? colors.primary : colors.primaryContainer}
      stroke={colors.primary}
      strokeWidth={1.5}
    />
  );
}

function DayLabel({ label, isToday }: ChartDay) {
  return (
    <ThemedText variant="label" color={isToday ? 'primary' : 'onSurfaceVariant'}>
      {label}
    </ThemedText>
  );
}

export function VerticalBars(props: BarsProps) {
  const { days, dailyGoal, width } = props;
  const getBarLength = createScale(props, PLOT_HEIGHT);
  const getTop = (liftCount: number) => PLOT_HEIGHT - PLOT_INSET - getBarLength(liftCount);
  const columnWidth = width / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);
  return (
    <View style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {days.map(({ label, liftCount }, index) => (
          <Bar
            key={label}
            x={(index + 0.5) * columnWidth - barWidth / 2}
            y={getTop(liftCount)}
            width={barWidth}
            height={getBarLength(liftCount)}
            isGoalMet={liftCount >= dailyGoal}
          />
        ))}
        <GoalLine x1={0} x2={width} y1={getTop(dailyGoal)} y2={getTop(dailyGoal)} />
      </Svg>
      <View style={styles.columns}>
        {days.map((day) => (
          <View key={day.label} style={styles.column}>
            <ThemedText variant="bodyBold">{day.liftCount}</ThemedText>
            <DayLabel {...day} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The layout for text that is too large for seven columns. */
export function HorizontalBars(props: BarsProps) {
  const { days, dailyGoal, width } = props;
  const getBarLength = createScale(props, width);
  const goalX = PLOT_INSET + getBarLength(dailyGoal);
  return days.map((day) => (
    <View key={day.label}>
      <SplitRow>
        <DayLabel {...day} />
        <ThemedText variant="bodyBold">{day.liftCount}</ThemedText>
      </SplitRow>
      <Svg width={width} height={HORIZONTAL_PLOT_HEIGHT}>
        <Bar
          x={PLOT_INSET}
          y={SPACING.extraSmall}
          width={getBarLength(day.liftCount)}
          height={HORIZONTAL_PLOT_HEIGHT - 2 * SPACING.extraSmall}
          isGoalMet={day.liftCount >= dailyGoal}
        />
        <GoalLine x1={goalX} x2={goalX} y1={0} y2={HORIZONTAL_PLOT_HEIGHT} />
      </Svg>
    </View>
  ));
}

const styles = StyleSheet.create({
  plot: { gap: SPACING.extraSmall, marginTop: SPACING.small },
  columns: { flexDirection: 'row' },
  // The negative margin lets "Today" be wider than its column on a narrow phone.
  column: { flex: 1, alignItems: 'center', marginHorizontal: -SPACING.extraSmall },
});
