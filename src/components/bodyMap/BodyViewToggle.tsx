import {
  BODY_VIEW_LABELS,
  BODY_VIEWS,
  type BodyView,
  getPressurePoint,
} from '../../data/pressurePoints';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAreas } from '../../state/slices/areasSlice';
import { formatCount } from '../../utils/formatCount';
import { SegmentedControl } from '../common/SegmentedControl';
import { SeverityMarker } from '../common/SeverityMarker';

interface BodyViewToggleProps {
  view: BodyView;
  onChange(view: BodyView): void;
}

/** Switches between the views, and marks each one that has active areas. */
export function BodyViewToggle({ view, onChange }: BodyViewToggleProps) {
  const activeAreas = useAppSelector(selectActiveAreas);
  const options = BODY_VIEWS.map((value) => {
    const label = BODY_VIEW_LABELS[value];
    const areas = activeAreas.filter((area) => getPressurePoint(area.pointId).view === value);
    if (!areas[0]) return { value, label };
    return {
      value,
      label,
      accessibleName: `${label}, ${formatCount(areas.length, 'active area')}`,
      badge: <SeverityMarker severity={areas[0].severity} size={26} />,
    };
  });
  return (
    <SegmentedControl label="Side of the body" options={options} value={view} onChange={onChange} />
  );
}
