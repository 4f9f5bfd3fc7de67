import { useNavigation } from '@react-navigation/native';

import { canOverrideQuietHours } from '../../domain/quietHours';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { selectQuietHoursOverrideUntil } from '../../state/slices/countdownSelectors';
import { selectSettings } from '../../state/slices/settingsSlice';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Appears during quiet hours, in the hour before them, and while an override is in effect. */
export function QuietHoursOverrideCard() {
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const overrideUntil = useClockSelector(selectQuietHoursOverrideUntil);
  const isOffered = useClockSelector((state, now) =>
    canOverrideQuietHours(selectSettings(state), now),
  );
  if (overrideUntil === null && !isOffered) return null;

  const text =
    overrideUntil === null
      ? { title: "I'm still up", subtitle: 'Keep reminders going' }
      : { title: `Still up until ${formatTime(overrideUntil)}`, subtitle: 'Change or cancel' };
  return (
    <RowGroup>
      <ListRow
        icon="cloudy-night"
        onPress={() => navigation.navigate('QuietHoursOverride')}
        {...text}
      />
    </RowGroup>
  );
}
