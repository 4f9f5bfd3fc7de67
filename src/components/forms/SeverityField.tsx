import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getSeekCareMessage, SKIN_TONE_MESSAGE } from '../../data/severities';
import { SEVERITIES, type Severity } from '../../domain/records';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { SeverityRow } from '../common/SeverityRow';
import { FieldError } from './FieldError';

interface SeverityFieldProps {
  label: string;
}

export function SeverityField({ label }: SeverityFieldProps) {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController<{ severity?: Severity }>({ name: 'severity' });
  return (
    <View style={styles.stack}>
      <SectionHeader title={label} />
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={label} style={styles.stack}>
        {SEVERITIES.map((severity) => {
          const isSelected = severity === field.value;
          return (
            <Card key={severity} hasPadding={false}>
              <SeverityRow
                role="radio"
                isSelected={isSelected}
                severity={severity}
                warning={isSelected ? getSeekCareMessage(severity) : undefined}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'primary' : 'outline'}
                    size={28}
                  />
                }
                style={[
                  styles.option,
                  { borderColor: isSelected ? colors.primary : colors.transparent },
                ]}
                onPress={() => field.onChange(severity)}
              />
            </Card>
          );
        })}
      </View>
      <Footnote>{SKIN_TONE_MESSAGE}</Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.small },
  option: { borderWidth: 2, paddingLeft: 14, paddingRight: 10, paddingVertical: 6 },
});
