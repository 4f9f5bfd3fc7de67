import type { SkinArea } from '../../domain/records';
import { useSave } from '../../hooks/useSave';
import { reopenArea } from '../../state/slices/areasThunks';
import { Button } from '../common/Button';

interface AreaStatusButtonProps {
  area: SkinArea;
  onResolvePress(): void;
}

/** Offers to resolve an active area, or reopens a resolved one. */
export function AreaStatusButton({ area, onResolvePress }: AreaStatusButtonProps) {
  const save = useSave();
  if (area.status === 'resolved') {
    return (
      <Button
        label="Reopen"
        icon="refresh"
        onPress={() => void save(reopenArea(area.id), 'Area reopened')}
      />
    );
  }
  return <Button label="Mark resolved" icon="checkmark-done" onPress={onResolvePress} />;
}
