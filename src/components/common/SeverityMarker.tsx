import { StyleSheet, View } from 'react-native';

import type { Severity } from '../../domain/records';
import { RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { Icon } from './Icon';

const MARKERS = {
  watch: { icon: 'eye', fill: 'watch', outline: 'watchOutline', foreground: 'onWatch' },
  mild: { icon: 'alert', fill: 'mild', outline: 'mildOutline', foreground: 'onMild' },
  moderate: {
    icon: 'warning',
    fill: 'moderate',
    outline: 'moderateOutline',
    foreground: 'onModerate',
  },
  severe: { icon: 'medkit', fill: 'severe', outline: 'severeOutline', foreground: 'onSevere' },
  none: { icon: 'add', fill: 'surface', outline: 'outline', foreground: 'onSurfaceVariant' },
} as const;

interface SeverityMarkerProps {
  /** Undefined draws the neutral outline of a point without active areas. */
  severity: Severity | undefined;
  size?: number;
}

export function SeverityMarker({ severity, size = 40 }: SeverityMarkerProps) {
  const { colors } = useAppTheme();
  const { icon, fill, outline, foreground } = MARKERS[severity ?? 'none'];
  const circle = {
    width: size,
    height: size,
    backgroundColor: colors[fill],
    borderColor: colors[outline],
  };
  return (
    <View testID="severity-marker" style={[styles.marker, circle]}>
      <Icon name={icon} color={foreground} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
