import { View } from 'react-native';

import { getSeekCareMessage } from '../../data/severities';
import { getDayKey } from '../../domain/time';
import { useClockSelector, useTodayKey } from '../../hooks/useClockSelector';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAreas } from '../../state/slices/areasSlice';
import { selectLastSkinCheckAt } from '../../state/slices/skinChecksSlice';
import { formatCount } from '../../utils/formatCount';
import { formatDate, getRelativeDayName } from '../../utils/formatDate';
import { ThemedText } from '../common/ThemedText';

export function BodyMapStatus() {
  const formatTime = useTimeFormatter();
  const todayKey = useTodayKey();
  const activeAreas = useAppSelector(selectActiveAreas);
  const lastCheckAt = useClockSelector(selectLastSkinCheckAt);
  const warning = getSeekCareMessage(activeAreas[0]?.severity);
  const areaSummary =
    activeAreas.length > 0
      ? formatCount(activeAreas.length, 'active area')
      : 'No areas being watched';

  function describeLastCheck() {
    if (lastCheckAt === undefined) return 'No skin check logged yet';
    const dayKey = getDayKey(lastCheckAt);
    const day = getRelativeDayName(dayKey, todayKey)?.toLowerCase() ?? formatDate(dayKey, todayKey);
    return `Last checked ${day} at ${formatTime(lastCheckAt)}`;
  }

  return (
    <View>
      <ThemedText
        isCentered
        variant="secondaryStrong"
        color={warning ? 'onSevereContainer' : 'onSurface'}
      >
        {warning ?? areaSummary}
      </ThemedText>
      <ThemedText isCentered variant="secondary">
        {describeLastCheck()}
      </ThemedText>
    </View>
  );
}
