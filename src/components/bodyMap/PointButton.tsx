import { StyleSheet, View } from 'react-native';

import { getPointName } from '../../data/pressurePoints';
import { RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { SeverityMarker } from '../common/SeverityMarker';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { BUTTON_MARKER_SIZE, BUTTON_PADDING, BUTTON_WIDTH, getButtonOrigin } from './mapLayout';
import { describeMapPoint, type MapPoint } from './mapPoints';

interface PointButtonProps {
  point: MapPoint;
  mapWidth: number;
  onPress(): void;
}

export function PointButton({ point, mapWidth, onPress }: PointButtonProps) {
  const { colors } = useAppTheme();
  const name = getPointName(point.id);
  const description = describeMapPoint(point);
  return (
    <Touchable
      aria-label={description ? `${name}, ${description}` : name}
      style={[styles.button, getButtonOrigin(point.id, mapWidth)]}
      onPress={onPress}
    >
      <SeverityMarker severity={point.severity} size={BUTTON_MARKER_SIZE} />
      <ThemedText
        isCentered
        variant="label"
        color={point.severity ? 'onSurface' : 'onSurfaceVariant'}
      >
        {name}
      </ThemedText>
      {point.areaCount > 1 && (
        <View
          style={[styles.count, { backgroundColor: colors.onSurface, borderColor: colors.surface }]}
        >
          <ThemedText isCentered variant="label" color="surface">
            {point.areaCount}
          </ThemedText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    justifyContent: 'flex-start',
    gap: 2,
    width: BUTTON_WIDTH,
    padding: BUTTON_PADDING,
    borderRadius: RADIUS.small,
  },
  count: {
    position: 'absolute',
    top: 0,
    left: BUTTON_WIDTH / 2 + 10,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
});
