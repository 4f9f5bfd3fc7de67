import { getPointName } from '../../data/pressurePoints';
import { SEVERITY_LABELS } from '../../data/severities';
import { getInitialSeverity, getPeakSeverity } from '../../domain/areas';
import type { AreaRecord } from '../../domain/records';
import { listAreasOpenSince } from '../../domain/summary';
import { getDayKey } from '../../domain/time';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useAppSelector } from '../../state/hooks';
import { selectAreaRecordsById, selectAreas } from '../../state/slices/areasSlice';
import { formatDate, formatDateRange } from '../../utils/formatDate';
import { AreaRow } from '../common/AreaRow';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

/** Returns one line each for the area's dates, its severity changes and its worst level. */
function describeAreaHistory(record: AreaRecord, todayKey: string): string {
  const { openedOn, resolvedOn } = record.area;
  const changes = record.notes.flatMap(({ at, severityChange }) => {
    if (!severityChange) return [];
    const date = formatDate(getDayKey(Date.parse(at)), todayKey);
    return `then ${SEVERITY_LABELS[severityChange.to]} on ${date}`;
  });
  const initialLabel = SEVERITY_LABELS[getInitialSeverity(record)];
  const dates = resolvedOn
    ? `${formatDateRange(openedOn, resolvedOn, todayKey)}, resolved`
    : `Active since ${formatDate(openedOn, todayKey)}`;
  if (changes.length === 0) return `${dates}\n${initialLabel} throughout`;
  const peakLabel = SEVERITY_LABELS[getPeakSeverity(record)];
  return `${dates}\n${initialLabel}, ${changes.join(', ')}\nWorst level: ${peakLabel}`;
}

interface SummaryAreasProps {
  firstDayKey: string;
}

export function SummaryAreas({ firstDayKey }: SummaryAreasProps) {
  const todayKey = useTodayKey();
  const recordsById = useAppSelector(selectAreaRecordsById);
  const areas = listAreasOpenSince(useAppSelector(selectAreas), firstDayKey);
  const records = areas.flatMap((area) => recordsById[area.id] ?? []);
  return (
    <>
      <SectionHeader title="Skin areas" />
      <RowGroup>
        {records.map((record) => (
          <AreaRow
            key={record.area.id}
            area={record.area}
            title={getPointName(record.area.pointId)}
            subtitle={describeAreaHistory(record, todayKey)}
          />
        ))}
        {records.length === 0 && <ListRow icon="body" title="No areas open in this period" />}
      </RowGroup>
    </>
  );
}
