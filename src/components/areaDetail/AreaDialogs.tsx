import { useSave } from '../../hooks/useSave';
import { useSaveAndGoBack } from '../../hooks/useSaveAndGoBack';
import { deleteArea, resolveArea } from '../../state/slices/areasThunks';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface AreaDialogProps {
  areaId: string;
  onClose(): void;
}

export function ResolveAreaDialog({ areaId, onClose }: AreaDialogProps) {
  const save = useSave();
  return (
    <ConfirmDialog
      title="Mark this area resolved?"
      message="It leaves the map and stays in History. You can reopen it at any time."
      confirmLabel="Resolve"
      onConfirm={() => void save(resolveArea(areaId), 'Area resolved')}
      onClose={onClose}
    />
  );
}

export function DeleteAreaDialog({ areaId, onClose }: AreaDialogProps) {
  const saveAndGoBack = useSaveAndGoBack();
  return (
    <ConfirmDialog
      isDestructive
      title="Delete this area?"
      message="The area and all its notes are removed. This can't be undone."
      confirmLabel="Delete"
      onConfirm={() => saveAndGoBack(deleteArea(areaId), 'Area deleted')}
      onClose={onClose}
    />
  );
}
