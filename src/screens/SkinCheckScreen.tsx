import { Button } from '../components/common/Button';
import { Sheet } from '../components/common/Sheet';
import { useTodayKey } from '../hooks/useClockSelector';
import { useSaveAndGoBack } from '../hooks/useSaveAndGoBack';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import type { RootScreenProps } from '../navigation/types';
import { deleteSkinCheck } from '../state/slices/skinChecksThunks';
import { formatRelativeDate } from '../utils/formatDate';

export function SkinCheckScreen({ route }: RootScreenProps<'SkinCheck'>) {
  const { check } = route.params;
  const formatTime = useTimeFormatter();
  const saveAndGoBack = useSaveAndGoBack();
  const date = formatRelativeDate(check.dayKey, useTodayKey());
  return (
    <Sheet title="Skin check" subtitle={`${date} at ${formatTime(Date.parse(check.at))}`}>
      <Button
        label="Remove check"
        icon="trash-outline"
        variant="dangerTonal"
        onPress={() => saveAndGoBack(deleteSkinCheck(check), 'Skin check removed')}
      />
    </Sheet>
  );
}
