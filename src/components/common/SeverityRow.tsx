import { SEVERITY_DESCRIPTIONS, SEVERITY_LABELS } from '../../data/severities';
import type { Severity } from '../../domain/records';
import { ListRow, type ListRowProps } from './ListRow';
import { SeverityMarker } from './SeverityMarker';

interface SeverityRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  severity: Severity;
}

export function SeverityRow({ severity, ...rowProps }: SeverityRowProps) {
  return (
    <ListRow
      leading={<SeverityMarker severity={severity} />}
      title={SEVERITY_LABELS[severity]}
      subtitle={SEVERITY_DESCRIPTIONS[severity]}
      {...rowProps}
    />
  );
}
