import { type BodyView, listPressurePoints, type PressurePoint } from '../../data/pressurePoints';
import { SEVERITY_LABELS } from '../../data/severities';
import type { Severity, SkinArea } from '../../domain/records';
import { formatCount } from '../../utils/formatCount';

export interface MapPoint extends PressurePoint {
  /** The highest severity among the point's active areas. */
  severity: Severity | undefined;
  areaCount: number;
}

/** `activeAreas` must be sorted with the highest severity first. */
export function listMapPoints(view: BodyView, activeAreas: SkinArea[]): MapPoint[] {
  return listPressurePoints(view).map((point) => {
    const areas = activeAreas.filter((area) => area.pointId === point.id);
    return { ...point, severity: areas[0]?.severity, areaCount: areas.length };
  });
}

export function describeMapPoint({ severity, areaCount }: MapPoint): string | undefined {
  return severity && `${SEVERITY_LABELS[severity]}, ${formatCount(areaCount, 'active area')}`;
}
