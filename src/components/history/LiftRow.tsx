import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallowEqual } from 'react-redux';

import type { LiftEvent } from '../../domain/records';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** A knuckle can slide this far sideways and still count as a tap. */
const SWIPE_START_DISTANCE = 24;

function renderSwipeHint() {
  return (
    <View aria-hidden style={styles.hint}>
      <IconTile name="create-outline" />
      <IconTile name="trash-outline" tone="error" />
    </View>
  );
}

interface LiftRowProps {
  lift: LiftEvent;
}

/** A save re-reads its partition, which gives every lift of that day a new identity. */
function hasEqualLift(previous: LiftRowProps, next: LiftRowProps): boolean {
  return shallowEqual(previous.lift, next.lift);
}

/** A tap, a long press and a swipe all open the same actions. */
export const LiftRow = memo(function LiftRow({ lift }: LiftRowProps) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function openActions() {
    navigation.navigate('LiftActions', { lift });
  }

  function handleSwipe() {
    swipeableRef.current?.close();
    openActions();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID="lift-row"
      dragOffsetFromLeftEdge={SWIPE_START_DISTANCE}
      dragOffsetFromRightEdge={SWIPE_START_DISTANCE}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={renderSwipeHint}
      onSwipeableWillOpen={handleSwipe}
    >
      <ListRow
        icon="checkmark"
        title={formatTime(Date.parse(lift.at))}
        subtitle={lift.note ?? undefined}
        trailing={<Icon name="ellipsis-horizontal" />}
        onPress={openActions}
      />
    </Swipeable>
  );
}, hasEqualLift);

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
  },
});
