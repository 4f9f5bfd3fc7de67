import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { startHold } from '../../state/slices/holdThunks';
import { holdEnded, selectHold } from '../../state/slices/liftEntrySlice';
import { selectSettings } from '../../state/slices/settingsSlice';
import { RADIUS, SPACING } from '../../theme/metrics';
import { formatHoldDuration } from '../../utils/formatDuration';
import { Icon, type IconName } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

interface HoldTileProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

function HoldTile({ label, icon, onPress }: HoldTileProps) {
  return (
    <Touchable aria-label={label} color="primaryContainer" style={styles.tile} onPress={onPress}>
      <Icon name={icon} color="primary" size={28} />
      <ThemedText isCentered variant="bodyBold" color="primary">
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** Starts or cancels a hold. Renders nothing while the hold timer is off. */
export function HoldButton() {
  const dispatch = useAppDispatch();
  const { holdDurationSeconds } = useAppSelector(selectSettings);
  const hold = useAppSelector(selectHold);
  if (hold) return <HoldTile label="Cancel" icon="close" onPress={() => dispatch(holdEnded())} />;
  if (!holdDurationSeconds) return null;
  return (
    <HoldTile
      label={`Hold ${formatHoldDuration(holdDurationSeconds)}`}
      icon="hourglass"
      onPress={() => void dispatch(startHold(holdDurationSeconds))}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 104,
    gap: 2,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.large,
  },
});
