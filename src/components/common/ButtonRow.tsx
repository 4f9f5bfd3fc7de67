import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

/** Tonal buttons that share a line, and stack when they do not fit. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} variant="tonal" style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  button: { flexGrow: 1, paddingHorizontal: SPACING.medium },
});
