import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { calculateDefaultDailyGoal } from '../../domain/goal';
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '../../domain/records';
import { useSave } from '../../hooks/useSave';
import { useSettings } from '../../hooks/useSettings';
import { stepDailyGoal } from '../../state/slices/settingsThunks';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const STEP_BUTTON_PROPS = {
  color: 'primaryContainer',
  iconColor: 'primary',
  isRepeatable: true,
} as const;

export function DailyGoalSection() {
  const navigation = useNavigation();
  const save = useSave();
  const { settings, saveSettings } = useSettings();
  const { dailyGoal, isDailyGoalCustom } = settings;
  return (
    <RowGroup>
      <SplitRow style={styles.row}>
        <View accessible style={styles.label}>
          <ThemedText variant="bodyStrong">Daily goal</ThemedText>
          <ThemedText variant="secondary">
            {isDailyGoalCustom ? 'Your own number' : 'From your interval'}
          </ThemedText>
        </View>
        <View style={styles.stepper}>
          <IconButton
            label="Decrease goal"
            icon="remove"
            disabled={dailyGoal <= MIN_DAILY_GOAL}
            onPress={() => void save(stepDailyGoal(-1))}
            {...STEP_BUTTON_PROPS}
          />
          <Touchable
            aria-label={`Daily goal ${dailyGoal}, type a number`}

            onPress={() => navigation.navigate('DailyGoal')}
          >
            <ThemedText variant="title">{dailyGoal}</ThemedText>
          </Touchable>
          <IconButton
            label="Increase goal"
            icon="add"
            disabled={dailyGoal >= MAX_DAILY_GOAL}
            onPress={() => void save(stepDailyGoal(1))}
            {...STEP_BUTTON_PROPS}
          />
        </View>
      </SplitRow>
      {isDailyGoalCustom && (
        <ListRow
          icon="refresh"
          title="Follow my interval"
          subtitle={`${formatCount(calculateDefaultDailyGoal(settings), 'lift')} a day`}
          onPress={() => saveSettings({ isDailyGoalCustom: false })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.small, padding: SPACING.medium },
  // On one line the label takes the spare width. On two lines the stepper spans the card.
  label: { flexGrow: 100, flexShrink: 1, paddingLeft: SPACING.extraSmall },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.extraSmall,
  },
});
