import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

interface FieldErrorProps {
  message: string | undefined;
}

/** Shows and announces `message`, if there is one. */
export function FieldError({ message }: FieldErrorProps) {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message) accessibility.announce(message);
  }, [accessibility, message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color="error" size={20} />
      <ThemedText variant="secondaryStrong" color="error">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.extraSmall,
  },
});
