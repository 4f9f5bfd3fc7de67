import { useState } from 'react';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { Sheet } from '../components/common/Sheet';
import { ThemedText } from '../components/common/ThemedText';
import { useTodayKey } from '../hooks/useClockSelector';
import { useSaveAndGoBack } from '../hooks/useSaveAndGoBack';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import type { RootScreenProps } from '../navigation/types';
import { deleteLiftFromHistory } from '../state/slices/liftsThunks';
import { formatRelativeDate } from '../utils/formatDate';

export function LiftActionsScreen({ navigation, route }: RootScreenProps<'LiftActions'>) {
  const { lift } = route.params;
  const formatTime = useTimeFormatter();
  const saveAndGoBack = useSaveAndGoBack();
  const todayKey = useTodayKey();
  const [isConfirming, setIsConfirming] = useState(false);
  const time = formatTime(Date.parse(lift.at));
  const actions = (
    <>
      <Button
        label={lift.note ? 'Edit note' : 'Add note'}
        icon="create-outline"
        variant="tonal"
        onPress={() => navigation.replace('LiftNote', { lift })}
      />
      <Button
        label="Delete lift"
        icon="trash-outline"
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Sheet
      title={`Lift at ${time}`}
      subtitle={formatRelativeDate(lift.dayKey, todayKey, 'EEEE, d MMMM')}
      footer={actions}
    >
      {!!lift.note && (
        <Card>
          <ThemedText>{lift.note}</ThemedText>
        </Card>
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete this lift?"
          message={`The lift at ${time} is removed from your history.`}
          confirmLabel="Delete"
          onConfirm={() => saveAndGoBack(deleteLiftFromHistory(lift), 'Lift deleted')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
