import type { ReactElement } from 'react';

import { getPointName } from '../../data/pressurePoints';
import { SEVERITY_LABELS } from '../../data/severities';
import type { SkinArea } from '../../domain/records';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAreas, selectResolvedAreas } from '../../state/slices/areasSlice';
import { formatCount } from '../../utils/formatCount';
import { formatDateRange } from '../../utils/formatDate';
import { AreaRow } from '../common/AreaRow';
import { SectionHeader } from '../common/SectionHeader';
import { StatusMessage } from '../common/StatusMessage';
import { HistoryList } from './HistoryList';

interface SkinLogProps {
  header: ReactElement | null;
}

export function SkinLog({ header }: SkinLogProps) {
  const todayKey = useTodayKey();
  const activeAreas = useAppSelector(selectActiveAreas);
  const resolvedAreas = useAppSelector(selectResolvedAreas);
  const isEmpty = activeAreas.length + resolvedAreas.length === 0;
  const sections = [
    { key: 'Active', data: activeAreas },
    { key: 'Resolved', data: resolvedAreas },
  ];

  function renderRow(area: SkinArea) {
    const severity = SEVERITY_LABELS[area.severity];
    const subtitle = area.resolvedOn
      ? `${severity} · ${formatDateRange(area.openedOn, area.resolvedOn, todayKey)}`
      : severity;
    return <AreaRow area={area} title={getPointName(area.pointId)} subtitle={subtitle} />;
  }

  return (
    <HistoryList
      header={header}
      footer={
        isEmpty && (
          <StatusMessage
            icon="body-outline"
            title="No skin areas yet"
            message="Tap a point on the Body Map to log one."
          />
        )
      }
      sections={isEmpty ? [] : sections}
      renderSectionHeader={({ key, data }) => (
        <SectionHeader
          title={key}
          detail={data.length > 0 ? formatCount(data.length, 'area') : 'None'}
        />
      )}
      renderRow={renderRow}
    />
  );
}
