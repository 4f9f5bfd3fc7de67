import { getPointName } from '../../data/pressurePoints';
import { SEVERITY_LABELS } from '../../data/severities';
import { getInitialSeverity, getPeakSeverity } from '../../domain/areas';
import type { AreaNote, AreaRecord } from '../../domain/records';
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

function formatNoteDate(note: AreaNote, todayKey: string): string {
  return formatDate(getDayKey(Date.parse(note.at)), todayKey);
}

function listDateLines(
  { area: { openedOn, resolvedOn }, notes }: AreaRecord,
  todayKey: string,
): string[] {
  const period = resolvedOn
    ? `${formatDateRange(openedOn, resolvedOn, todayKey)}, resolved`
    : `Active since ${formatDate(openedOn, todayKey)}`;
  const reopenings = notes.flatMap((note) =>
    note.previousResolvedOn
      ? `Resolved ${formatDate(note.previousResolvedOn, todayKey)}, reopened ${formatNoteDate(note, todayKey)}`
      : [],
  );
  return [period, ...reopenings];
}

function listSeverityLines(record: AreaRecord, todayKey: string): string[] {
  const initialLabel = SEVERITY_LABELS[getInitialSeverity(record)];
  const changes = record.notes.flatMap((note) =>
    note.severityChange
      ? `then ${SEVERITY_LABELS[note.severityChange.to]} on ${formatNoteDate(note, todayKey)}`
      : [],
  );
  if (changes.length === 0) return [`${initialLabel} throughout`];
  return [
    [initialLabel, ...changes].join(', '),
    `Worst level: ${SEVERITY_LABELS[getPeakSeverity(record)]}`,
  ];
}

function describeAreaHistory(record: AreaRecord, todayKey: string): string {
  return [...listDateLines(record, todayKey), ...listSeverityLines(record, todayKey)].join('\n');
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
