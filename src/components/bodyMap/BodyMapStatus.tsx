import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getSeekCareMessage } from '../../data/severities';
import { getDayKey } from '../../domain/time';
import { useClockSelector, useTodayKey } from '../../hooks/useClockSelector';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAreas } from '../../state/slices/areasSlice';
import { selectLastSkinCheckAt, selectLoadedSkinChecks } from '../../state/slices/skinChecksSlice';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { formatDate, getRelativeDayName } from '../../utils/formatDate';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** Summarises the areas and the last check. A tap offers to remove that check, with no time limit. */
export function BodyMapStatus() {
  const formatTime = useTimeFormatter();
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const activeAreas = useAppSelector(selectActiveAreas);
  const lastCheckAt = useClockSelector(selectLastSkinCheckAt);
  const removableCheck = useAppSelector(selectLoadedSkinChecks).find(
    (check) => Date.parse(check.at) === lastCheckAt,
  );

  function describeLastCheck() {
    if (lastCheckAt === undefined) return 'No skin check logged yet';
    const dayKey = getDayKey(lastCheckAt);
    const day = getRelativeDayName(dayKey, todayKey)?.toLowerCase() ?? formatDate(dayKey, todayKey);
    return `Last checked ${day} at ${formatTime(lastCheckAt)}`;
  }

  const warning = getSeekCareMessage(activeAreas[0]?.severity);
  const countText =
    activeAreas.length > 0
      ? formatCount(activeAreas.length, 'active area')
      : 'No areas being watched';
  const areaText = warning ?? countText;
  const checkText = describeLastCheck();
  const lines = (
    <>
      <ThemedText
        isCentered
        variant="secondaryStrong"
        color={warning ? 'onSevereContainer' : 'onSurface'}
      >
        {areaText}
      </ThemedText>
      <View style={styles.checkLine}>
        <ThemedText isCentered variant="secondary">
          {checkText}
        </ThemedText>
        {removableCheck && <Icon name="chevron-forward" size={16} />}
      </View>
    </>
  );

  if (!removableCheck) return <View style={styles.status}>{lines}</View>;
  return (
    <Touchable
      aria-label={`${areaText}, ${checkText}`}
      style={styles.status}
      onPress={() => navigation.navigate('SkinCheck', { check: removableCheck })}
    >
      {lines}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkLine: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
  },
  status: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.extraSmall,
  },
});
