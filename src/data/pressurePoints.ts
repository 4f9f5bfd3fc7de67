import { POINT_IDS, type PointId } from '../domain/records';

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

export const BODY_VIEW_LABELS: Record<BodyView, string> = { front: 'Front', back: 'Back' };

export interface PressurePoint {
  id: PointId;
  view: BodyView;
  /** The person's own side, not the side of the drawing. */
  side: 'left' | 'right' | 'center';
  label: string;
  /** Fractions of the silhouette's width and height. */
  x: number;
  y: number;
}

const PRESSURE_POINTS: Record<PointId, Omit<PressurePoint, 'id'>> = {
  occiput: { view: 'back', side: 'center', label: 'Back of head', x: 0.5, y: 0.073 },
  'scapula-left': { view: 'back', side: 'left', label: 'Shoulder blade', x: 0.38, y: 0.238 },
  'scapula-right': { view: 'back', side: 'right', label: 'Shoulder blade', x: 0.62, y: 0.238 },
  'elbow-left': { view: 'back', side: 'left', label: 'Elbow', x: 0.195, y: 0.358 },
  'elbow-right': { view: 'back', side: 'right', label: 'Elbow', x: 0.805, y: 0.358 },
  sacrum: { view: 'back', side: 'center', label: 'Sacrum', x: 0.5, y: 0.442 },
  coccyx: { view: 'back', side: 'center', label: 'Tailbone', x: 0.5, y: 0.487 },
  'ischial-left': { view: 'back', side: 'left', label: 'Sit bone', x: 0.405, y: 0.531 },
  'ischial-right': { view: 'back', side: 'right', label: 'Sit bone', x: 0.595, y: 0.531 },
  'heel-left': { view: 'back', side: 'left', label: 'Heel', x: 0.403, y: 0.967 },
  'heel-right': { view: 'back', side: 'right', label: 'Heel', x: 0.598, y: 0.967 },
  'trochanter-right': { view: 'front', side: 'right', label: 'Hip', x: 0.29, y: 0.504 },
  'trochanter-left': { view: 'front', side: 'left', label: 'Hip', x: 0.71, y: 0.504 },
  'knee-right': { view: 'front', side: 'right', label: 'Knee', x: 0.388, y: 0.712 },
  'knee-left': { view: 'front', side: 'left', label: 'Knee', x: 0.613, y: 0.712 },
  'ankle-right': { view: 'front', side: 'right', label: 'Ankle', x: 0.385, y: 0.927 },
  'ankle-left': { view: 'front', side: 'left', label: 'Ankle', x: 0.615, y: 0.927 },
  'toes-right': { view: 'front', side: 'right', label: 'Toes', x: 0.375, y: 0.977 },
  'toes-left': { view: 'front', side: 'left', label: 'Toes', x: 0.625, y: 0.977 },
};

export function getPressurePoint(id: PointId): PressurePoint {
  return { id, ...PRESSURE_POINTS[id] };
}

export function listPressurePoints(view: BodyView): PressurePoint[] {
  return POINT_IDS.map(getPressurePoint).filter((point) => point.view === view);
}

/** Returns the everyday name with its side, such as "Left sit bone". */
export function getPointName(id: PointId): string {
  const { side, label } = PRESSURE_POINTS[id];
  if (side === 'center') return label;
  return `${side === 'left' ? 'Left' : 'Right'} ${label.toLowerCase()}`;
}

/** Returns the clinical term in `id`, such as "Ischial", unless it equals the label. */
export function getClinicalTerm(id: PointId): string | undefined {
  const term = id.charAt(0).toUpperCase() + id.slice(1).replace(/-(left|right)$/, '');
  return term === PRESSURE_POINTS[id].label ? undefined : term;
}
