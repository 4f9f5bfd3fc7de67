import { useSaveAndGoBack } from '../../hooks/useSaveAndGoBack';
import { deleteArea } from '../../state/slices/areasThunks';
import { ConfirmButton } from '../common/ConfirmButton';

interface DeleteAreaButtonProps {
  areaId: string;
}

export function DeleteAreaButton({ areaId }: DeleteAreaButtonProps) {
  const saveAndGoBack = useSaveAndGoBack();
  return (
    <ConfirmButton
      label="Delete area"
      icon="trash-outline"
      variant="dangerText"
      dialog={{
        isDestructive: true,
        title: 'Delete this area?',
        message: "The area and all its notes are removed. This can't be undone.",
        confirmLabel: 'Delete',
      }}
      onConfirm={() => saveAndGoBack(deleteArea(areaId), 'Area deleted')}
    />
  );
}
