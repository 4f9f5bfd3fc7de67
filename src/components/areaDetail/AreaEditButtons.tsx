import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { SkinArea } from '../../domain/records';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';

interface AreaEditButtonsProps {
  area: SkinArea;
}

/** A resolved area must be reopened before its severity changes, or it would stay off the map. */
export function AreaEditButtons({ area }: AreaEditButtonsProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label="Add note"
        icon="create-outline"
        variant="tonal"
        style={styles.button}
        onPress={() => navigation.navigate('AreaNote', { areaId: area.id })}
      />
      {area.status === 'active' && (
        <Button
          label="Change severity"
          icon="swap-vertical"
          variant="tonal"
          style={styles.button}
          onPress={() => navigation.navigate('AreaSeverity', { areaId: area.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  button: { flexGrow: 1 },
});
