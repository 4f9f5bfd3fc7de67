import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { SPACING } from '../../theme/metrics';
import { HeaderFrame } from './HeaderFrame';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';
import { ThemedText } from './ThemedText';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
}

export function StackHeader({ title, subtitle }: StackHeaderProps) {
  const goBack = useGoBack();
  return (
    <HeaderFrame>
      <View style={styles.row}>
        <IconButton isRound label="Go back" icon="chevron-back" onPress={goBack} />
        <View style={styles.titles}>
          <ScreenTitle variant="heading">{title}</ScreenTitle>
          {!!subtitle && <ThemedText variant="secondary">{subtitle}</ThemedText>}
        </View>
      </View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.medium },
  titles: { flex: 1 },
});
