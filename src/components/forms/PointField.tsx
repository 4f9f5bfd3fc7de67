import { useState } from 'react';
import { useController } from 'react-hook-form';

import {
  BODY_VIEW_LABELS,
  BODY_VIEWS,
  getPointName,
  getPressurePoint,
  listPressurePoints,
} from '../../data/pressurePoints';
import type { PointId } from '../../domain/records';
import { OptionGrid } from '../common/OptionGrid';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';

const MIN_POINT_NAME_WIDTH = 100;
const VIEW_OPTIONS = BODY_VIEWS.map((view) => ({ value: view, label: BODY_VIEW_LABELS[view] }));

export function PointField() {
  const { field } = useController<{ pointId: PointId }>({ name: 'pointId' });
  const [view, setView] = useState(getPressurePoint(field.value).view);
  const options = listPressurePoints(view).map(({ id, side }) => ({
    value: id,
    label: getPointName(id),
    // Keeps each left and right pair on one row.
    isFullWidth: side === 'center',
  }));
  return (
    <>
      <SectionHeader title="Place" detail={getPointName(field.value)} />
      <SegmentedControl
        label="Side of the body"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <RowGroup>
        <OptionGrid
          label="Place"
          minTextWidth={MIN_POINT_NAME_WIDTH}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
    </>
  );
}
