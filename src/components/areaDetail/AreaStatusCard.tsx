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
import { ThemedText } from '../common/ThemedText';

/** Fits "Moderate" beside a three-digit duration at the default text size. */
const MIN_INLINE_LAYOUT_WIDTH = 355;

interface AreaStatusCardProps {
  area: SkinArea;
}

export function AreaStatusCard({ area }: AreaStatusCardProps) {
  const todayKey = useTodayKey();
  const { contentWidth, fontScale, isLargeText } = useLayoutMetrics();
  const isInline = !isLargeText && contentWidth / fontScale >= MIN_INLINE_LAYOUT_WIDTH;
  const warning = getSeekCareMessage(area.severity);
  const status = area.resolvedOn
    ? `Resolved ${formatDate(area.resolvedOn, todayKey)}`
    : `Active since ${formatDate(area.openedOn, todayKey)}`;
  const duration = (
    <View style={isInline ? styles.inlineDuration : styles.stackedDuration}>
      <ThemedText variant={isInline ? 'title' : 'heading'}>
        {formatCount(getDaysOpen(area, todayKey), 'day')}
      </ThemedText>
      <ThemedText variant="secondary">
        {area.resolvedOn ? 'open in total' : 'open so far'}
      </ThemedText>
    </View>
  );
  const statusText = <ThemedText variant="secondary">{status}</ThemedText>;
  return (
    <Card accessible>
      <View style={styles.row}>
        <SeverityMarker severity={area.severity} size={52} />
        <View style={styles.severity}>
          <ThemedText variant={isLargeText ? 'heading' : 'title'}>
            {SEVERITY_LABELS[area.severity]}
          </ThemedText>
          {!isLargeText && statusText}
        </View>
        {isInline && duration}
      </View>
      {isLargeText && statusText}
      {!isInline && duration}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  severity: { flex: 1 },
  inlineDuration: { alignItems: 'flex-end' },
  stackedDuration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.small,
  },
});
