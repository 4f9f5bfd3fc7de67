import { useNavigation } from '@react-navigation/native';

import { useClockSelector, useTodayKey } from '../../hooks/useClockSelector';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../state/hooks';
import { selectCountdown } from '../../state/slices/countdownSelectors';
import { selectHold } from '../../state/slices/liftEntrySlice';
import { resumeReminders } from '../../state/slices/settingsThunks';
import { formatDayKey } from '../../utils/formatDate';
import { Logo } from '../common/Logo';
import { TabHeader } from '../common/TabHeader';

export function TodayHeader() {
  const navigation = useNavigation();
  const save = useSave();
  const todayKey = useTodayKey();
  const { isLargeText } = useLayoutMetrics();
  const hold = useAppSelector(selectHold);
  const status = useClockSelector((state, now) => selectCountdown(state, now).status);
  const titleProps = { title: 'Today', leading: !isLargeText && <Logo size={34} /> };

  if (hold || status === 'quiet') {
    return <TabHeader {...titleProps} detail={formatDayKey(todayKey, 'EEE, d MMM')} />;
  }
  if (status === 'paused') {
    return (
      <TabHeader
        {...titleProps}
        action={{ label: 'Resume', icon: 'play', onPress: () => void save(resumeReminders()) }}
      />
    );
  }
  return (
    <TabHeader
      {...titleProps}
      action={{ label: 'Pause', icon: 'pause', onPress: () => navigation.navigate('Pause') }}
    />
  );
}
