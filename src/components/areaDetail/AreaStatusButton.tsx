import type { SkinArea } from '../../domain/records';
import { useSave } from '../../hooks/useSave';
import { reopenArea, resolveArea } from '../../state/slices/areasThunks';
import { Button } from '../common/Button';
import { ConfirmButton } from '../common/ConfirmButton';

interface AreaStatusButtonProps {
  area: SkinArea;
}

/** Resolves an active area, or reopens a resolved one. */
export function AreaStatusButton({ area }: AreaStatusButtonProps) {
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
  return (
    <ConfirmButton
      label="Mark resolved"
      icon="checkmark-done"
      dialog={{
        title: 'Mark this area resolved?',
        message: 'It leaves the map and stays in History. You can reopen it at any time.',
        confirmLabel: 'Resolve',
      }}
      onConfirm={() => void save(resolveArea(area.id), 'Area resolved')}
    />
  );
}
