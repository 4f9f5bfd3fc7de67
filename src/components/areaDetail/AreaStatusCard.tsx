import { StyleSheet, View } from 'react-native';

import { getSeekCareMessage, SEVERITY_DESCRIPTIONS, SEVERITY_LABELS } from '../../data/severities';
import { getDaysOpen } from '../../domain/areas';
import type { SkinArea } from '../../domain/records';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { formatDate } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { SeverityMarker } from '../common/SeverityMarker';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';

interface AreaStatusCardProps {
  area: SkinArea;
}

export function AreaStatusCard({ area }: AreaStatusCardProps) {
  const todayKey = useTodayKey();
  const { isLargeText } = useLayoutMetrics();
  const warning = getSeekCareMessage(area.severity);
  const status = area.resolvedOn
    ? `Resolved ${formatDate(area.resolvedOn, todayKey)}`
    : `Active since ${formatDate(area.openedOn, todayKey)}`;
  return (
    <Card accessible>
      <SplitRow>
        <View style={[styles.severity, !isLargeText && styles.row]}>
          <SeverityMarker severity={area.severity} size={52} />
          <View style={styles.text}>
            <ThemedText variant="title">{SEVERITY_LABELS[area.severity]}</ThemedText>
            <ThemedText variant="secondary">{status}</ThemedText>
          </View>
        </View>
        <View style={styles.text}>
          <ThemedText variant="title">{formatCount(getDaysOpen(area, todayKey), 'day')}</ThemedText>
          <ThemedText variant="secondary">
            {area.resolvedOn ? 'open in total' : 'open so far'}
          </ThemedText>
        </View>
      </SplitRow>
      <ThemedText color="onSurfaceVariant">{SEVERITY_DESCRIPTIONS[area.severity]}</ThemedText>
      {!!warning && (
        <ThemedText variant="bodyStrong" color="onSevereContainer">
          {warning}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  severity: { gap: SPACING.medium, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
