import { StyleSheet } from 'react-native';

import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useSave } from '../../hooks/useSave';
import { logLift } from '../../state/slices/liftsThunks';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

export function LiftButton() {
  const save = useSave();
  const { isNarrow } = useLayoutMetrics();
  return (
    <Touchable
      isRepeatable
      aria-label="Lift done"
      color="primary"
      style={styles.button}
      onPress={() => void save(logLift())}
    >
      {!isNarrow && <Icon name="checkmark-circle" color="onPrimary" size={34} />}
      <ThemedText isCentered variant="title" color="onPrimary">
        Lift done
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.small,
    minHeight: 96,
    padding: SPACING.small,
    borderRadius: RADIUS.large,
  },
});
