import { StyleSheet, View } from 'react-native';

import { getIntervalMs } from '../../domain/cycle';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppSelector } from '../../state/hooks';
import { selectCountdown } from '../../state/slices/countdownSelectors';
import { selectHold } from '../../state/slices/liftEntrySlice';
import { selectSettings } from '../../state/slices/settingsSlice';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { RingArc } from './RingArc';
import { getCountdownContent, getHoldContent } from './ringContent';

const MAX_DIGITS_FONT_SIZE = 68;
const MIN_TITLE_RING_SIZE = 270;
/** The share of the ring's diameter that text may span. */
const TEXT_WIDTH_RATIO = 0.68;
const DIGITS_ONLY_WIDTH_RATIO = 0.78;
const DIGIT_WIDTH_EM = 0.64;
const COLON_WIDTH_EM = 0.3;

function getDigitsStyle(digits: string, maxWidth: number) {
  const widthEm = [...digits].reduce(
    (sum, character) => sum + (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
    0,
  );
  const fontSize = Math.min(MAX_DIGITS_FONT_SIZE, maxWidth / widthEm);
  return { fontSize, lineHeight: fontSize * 1.2 };
}

interface CountdownRingProps {
  size: number;
  /** Moves the label and caption out of the ring, for text that is too large to fit inside. */
  isTextOutside: boolean;
}

/** The only component that re-renders on each tick. */
export function CountdownRing({ size, isTextOutside }: CountdownRingProps) {
  const formatTime = useTimeFormatter();
  const { fontScale } = useLayoutMetrics();
  const now = useClockSelector((_state, tickAt) => tickAt);
  const countdown = useClockSelector(selectCountdown);
  const hold = useAppSelector(selectHold);
  const intervalMs = getIntervalMs(useAppSelector(selectSettings));
  const { color, progress, label, labelDetail, digits, icon, caption, accessibleName } = hold
    ? getHoldContent(hold, now)
    : getCountdownContent(countdown, intervalMs, formatTime);

  const statusVariant = size / fontScale >= MIN_TITLE_RING_SIZE ? 'title' : 'heading';
  const maxWidth = size * (isTextOutside ? DIGITS_ONLY_WIDTH_RATIO : TEXT_WIDTH_RATIO);
  const textStyle = !isTextOutside && { maxWidth };
  const labelText = (
    <ThemedText
      isCentered
      variant={icon ? statusVariant : 'bodyStrong'}
      color={icon ? 'onSurface' : color}
      style={textStyle}
    >
      {labelDetail ? `${label}\n${labelDetail}` : label}
    </ThemedText>
  );
  const captionText = (
    <ThemedText isCentered variant="secondary" style={textStyle}>
      {caption}
    </ThemedText>
  );

  return (
    <View accessible role="timer" aria-label={accessibleName}>
      <View aria-hidden style={styles.stack}>
        {isTextOutside && labelText}
        <View style={[styles.stack, { width: size, height: size }]}>
          <RingArc
            size={size}
            color={color}
            progress={progress}
            isPulsing={!hold && countdown.status === 'overdue'}
          />
          {icon && <Icon name={icon} color={color} size={size * (isTextOutside ? 0.35 : 0.13)} />}
          {!isTextOutside && labelText}
          {!!digits && (
            <ThemedText
              variant="display"
              allowFontScaling={false}
              style={[styles.digits, getDigitsStyle(digits, maxWidth)]}
            >
              {digits}
            </ThemedText>
          )}
          {!isTextOutside && captionText}
        </View>
        {isTextOutside && captionText}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center', gap: SPACING.extraSmall },
  digits: { fontVariant: ['tabular-nums'], marginVertical: -SPACING.extraSmall },
});
