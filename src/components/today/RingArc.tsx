import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAppSelector } from '../../state/hooks';
import { selectIsForeground } from '../../state/slices/appSlice';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';

const STROKE_WIDTH_RATIO = 0.075;
const REFILL_DURATION_MS = 600;
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { '50%': { opacity: 0.7, transform: [{ scale: 0.96 }] } },
  animationDuration: 1000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingArcProps {
  size: number;
  color: ColorName;
  progress: number;
  isPulsing: boolean;
}

export function RingArc({ size, color, progress, isPulsing }: RingArcProps) {
  const { colors, isReduceMotionEnabled } = useAppTheme();
  const isForeground = useAppSelector(selectIsForeground);
  const isAnimated = useIsFocused() && isForeground && !isReduceMotionEnabled;
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  const drawnProgress = useSharedValue(progress);
  useEffect(() => {
    const isRefill = isAnimated && progress > drawnProgress.get();
    drawnProgress.set(isRefill ? withTiming(progress, { duration: REFILL_DURATION_MS }) : progress);
  }, [drawnProgress, isAnimated, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));

  return (
    <Animated.View
      testID="ring-arc"
      style={[StyleSheet.absoluteFill, isPulsing && isAnimated && PULSE_ANIMATION]}
    >
      <Svg width={size} height={size} style={styles.startAtTop}>
        <Circle
          {...circle}
          fill={colors.surface}
          stroke={color === 'primary' ? colors.primaryContainer : colors[color]}
        />
        <AnimatedCircle
          {...circle}
          fill="none"
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
