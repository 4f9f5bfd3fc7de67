import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { DisclaimerCard } from '../components/common/DisclaimerCard';
import { ListRow } from '../components/common/ListRow';
import { Logo } from '../components/common/Logo';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ThemedText } from '../components/common/ThemedText';
import { useSave } from '../hooks/useSave';
import { acceptDisclaimer } from '../state/slices/settingsThunks';
import { SPACING } from '../theme/metrics';

/** The button scrolls with the content, so it is never on screen without the disclaimer. */
export function WelcomeScreen() {
  const save = useSave();
  return (
    <Screen>
      <View style={styles.brand}>
        <Logo size={88} />
        <ThemedText role="heading" variant="display" style={styles.name}>
          Sitwell
        </ThemedText>
        <ThemedText isCentered color="onSurfaceVariant">
          Lift on time. Keep an eye on your skin.
        </ThemedText>
      </View>
      <RowGroup>
        <ListRow
          icon="timer"
          title="Pressure relief reminders"
          subtitle="At the interval you choose"
        />
        <ListRow
          icon="body"
          title="A map of your skin"
          subtitle="Follow each area until it clears"
        />
        <ListRow icon="lock-closed" title="Private" subtitle="Everything stays on this phone" />
      </RowGroup>
      <DisclaimerCard />
      <Button label="I understand" onPress={() => void save(acceptDisclaimer())} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.large,
  },
  name: { marginTop: SPACING.medium },
});
