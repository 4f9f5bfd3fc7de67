import type { GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import type { BodyView } from '../../data/pressurePoints';
import { SILHOUETTES } from '../../data/silhouettes';
import type { PointId, Severity } from '../../domain/records';
import { useAppTheme } from '../../theme/theme';
import { TapSurface } from '../common/TapSurface';
import {
  FIGURE_SCALE,
  findNearestPoint,
  getButtonMarkerPosition,
  getDotPosition,
  getFigureLeft,
  MAP_HEIGHT,
  type Position,
} from './mapLayout';
import type { MapPoint } from './mapPoints';

interface PointDotProps extends Position {
  severity: Severity | undefined;
}

function PointDot({ x, y, severity }: PointDotProps) {
  const { colors } = useAppTheme();
  if (!severity) {
    return (
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={colors.surface}
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.5}
      />
    );
  }
  return (
    <>
      <Circle cx={x} cy={y} r={16} fill={colors[severity]} opacity={0.3} />
      <Circle
        cx={x}
        cy={y}
        r={9}
        fill={colors[severity]}
        stroke={colors.onSurface}
        strokeWidth={1.5}
      />
    </>
  );
}

interface BodyFigureProps {
  view: BodyView;
  points: MapPoint[];
  width: number;
  hasLeaderLines: boolean;
  onPointPress(pointId: PointId): void;
}

export function BodyFigure({ view, points, width, hasLeaderLines, onPointPress }: BodyFigureProps) {
  const { colors } = useAppTheme();

  function handlePress({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const point = findNearestPoint(points, { x: locationX, y: locationY }, width);
    if (point) onPointPress(point.id);
  }

  function renderLeaderLine(point: MapPoint) {
    const dot = getDotPosition(point, width);
    const marker = getButtonMarkerPosition(point.id, width);
    return <Line key={point.id} x1={dot.x} y1={dot.y} x2={marker.x} y2={marker.y} />;
  }

  return (
    <TapSurface testID="body-figure" onPress={handlePress}>
      <Svg width={width} height={MAP_HEIGHT}>
        <G
          stroke={colors.outline}
          transform={`translate(${getFigureLeft(width)} 0) scale(${FIGURE_SCALE})`}
        >
          <Path d={SILHOUETTES[view].outline} fill={colors.surfaceVariant} strokeWidth={1.4} />
          <Path
            d={SILHOUETTES[view].detail}
            fill="none"
            opacity={0.5}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </G>
        <G stroke={colors.outline} strokeWidth={1.2} strokeDasharray={[2, 3]}>
          {hasLeaderLines && points.map(renderLeaderLine)}
        </G>
        {points.map((point) => (
          <PointDot key={point.id} severity={point.severity} {...getDotPosition(point, width)} />
        ))}
      </Svg>
    </TapSurface>
  );
}
