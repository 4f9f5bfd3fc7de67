import type { PressurePoint } from '../../data/pressurePoints';
import { SILHOUETTE_HEIGHT, SILHOUETTE_WIDTH } from '../../data/silhouettes';
import type { PointId } from '../../domain/records';

export const MAP_HEIGHT = 464;
export const FIGURE_SCALE = (MAP_HEIGHT - 10) / SILHOUETTE_HEIGHT;
export const BUTTON_WIDTH = 100;
export const BUTTON_MARKER_SIZE = 40;
export const BUTTON_PADDING = 2;
const MAX_TAP_DISTANCE = 48;

export interface Position {
  x: number;
  y: number;
}

/** The edge of the map that holds each point's button, and the button's distance from the top. */
const BUTTON_SLOTS: Record<PointId, { edge: 'left' | 'right'; top: number }> = {
  occiput: { edge: 'right', top: 2 },
  'scapula-left': { edge: 'left', top: 70 },
  'scapula-right': { edge: 'right', top: 70 },
  'elbow-left': { edge: 'left', top: 156 },
  'elbow-right': { edge: 'right', top: 156 },
  sacrum: { edge: 'left', top: 226 },
  coccyx: { edge: 'right', top: 226 },
  'ischial-left': { edge: 'left', top: 300 },
  'ischial-right': { edge: 'right', top: 300 },
  'heel-left': { edge: 'left', top: 394 },
  'heel-right': { edge: 'right', top: 394 },
  'trochanter-right': { edge: 'left', top: 170 },
  'trochanter-left': { edge: 'right', top: 170 },
  'knee-right': { edge: 'left', top: 260 },
  'knee-left': { edge: 'right', top: 260 },
  'ankle-right': { edge: 'left', top: 330 },
  'ankle-left': { edge: 'right', top: 330 },
  'toes-right': { edge: 'left', top: 396 },
  'toes-left': { edge: 'right', top: 396 },
};

export function getFigureLeft(mapWidth: number): number {
  return (mapWidth - SILHOUETTE_WIDTH * FIGURE_SCALE) / 2;
}

export function getDotPosition(point: PressurePoint, mapWidth: number): Position {
  return {
    x: getFigureLeft(mapWidth) + point.x * SILHOUETTE_WIDTH * FIGURE_SCALE,
    y: point.y * SILHOUETTE_HEIGHT * FIGURE_SCALE,
  };
}

export function getButtonOrigin(pointId: PointId, mapWidth: number): { left: number; top: number } {
  const { edge, top } = BUTTON_SLOTS[pointId];
  return { left: edge === 'left' ? 0 : mapWidth - BUTTON_WIDTH, top };
}

export function getButtonMarkerPosition(pointId: PointId, mapWidth: number): Position {
  const { left, top } = getButtonOrigin(pointId, mapWidth);
  return { x: left + BUTTON_WIDTH / 2, y: top + BUTTON_PADDING + BUTTON_MARKER_SIZE / 2 };
}

/** Returns the point whose dot is nearest to `tap`, if it is within `MAX_TAP_DISTANCE`. */
export function findNearestPoint(
  points: PressurePoint[],
  tap: Position,
  mapWidth: number,
): PressurePoint | undefined {
  const getDistance = (point: PressurePoint) => {
    const dot = getDotPosition(point, mapWidth);
    return Math.hypot(dot.x - tap.x, dot.y - tap.y);
  };
  return points
    .filter((point) => getDistance(point) <= MAX_TAP_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
