import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type BodyView, getPointName } from '../../data/pressurePoints';
import { getSeekCareMessage } from '../../data/severities';
import type { PointId } from '../../domain/records';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAreas } from '../../state/slices/areasSlice';
import { SPACING } from '../../theme/metrics';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SeverityMarker } from '../common/SeverityMarker';
import { ThemedText } from '../common/ThemedText';
import { BodyFigure } from './BodyFigure';
import { describeMapPoint, listMapPoints } from './mapPoints';
import { PointButton } from './PointButton';

const SIDE_BUTTONS_MIN_WIDTH = 324;
const SIDE_BUTTONS_MAX_FONT_SCALE = 1.15;

/** From the left of the screen to the right. The front view faces the user, so its sides swap. */
const SIDE_LABELS: Record<BodyView, string[]> = {
  back: ['Your left', 'Your right'],
  front: ['Your right', 'Your left'],
};

interface BodyMapCardProps {
  view: BodyView;
  width: number;
}

/** The figure with a button for each point: at its sides where they fit, otherwise in a list. */
export function BodyMapCard({ view, width }: BodyMapCardProps) {
  const navigation = useNavigation();
  const { fontScale } = useLayoutMetrics();
  const points = listMapPoints(view, useAppSelector(selectActiveAreas));
  const hasSideButtons =
    width >= SIDE_BUTTONS_MIN_WIDTH && fontScale <= SIDE_BUTTONS_MAX_FONT_SCALE;
  const openPoint = (pointId: PointId) => navigation.navigate('Point', { pointId });

  return (
    <>
      <Card hasPadding={false}>
        <View style={styles.sideLabels}>
          {SIDE_LABELS[view].map((label) => (
            <ThemedText key={label} isCentered variant="secondaryStrong">
              {label}
            </ThemedText>
          ))}
        </View>
        <View>
          <BodyFigure
            view={view}
            points={points}
            width={width}
            hasLeaderLines={hasSideButtons}
            onPointPress={openPoint}
          />
          {hasSideButtons &&
            points.map((point) => (
              <PointButton
                key={point.id}
                point={point}
                mapWidth={width}
                onPress={() => openPoint(point.id)}
              />
            ))}
        </View>
      </Card>
      {!hasSideButtons && (
        <RowGroup>
          {points.map((point) => (
            <ListRow
              key={point.id}
              leading={<SeverityMarker severity={point.severity} />}
              title={getPointName(point.id)}
              subtitle={describeMapPoint(point)}
              warning={getSeekCareMessage(point.severity)}
              onPress={() => openPoint(point.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.extraLarge,
    paddingHorizontal: SPACING.large,
    paddingTop: 10,
  },
});
