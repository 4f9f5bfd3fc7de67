import { Button } from './Button';
import { ModalDialog } from './ModalDialog';
import { ThemedText } from './ThemedText';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called for either choice, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  const actions = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <ModalDialog title={title} actions={actions} onDismiss={onClose}>
      <ThemedText color="onSurfaceVariant">{message}</ThemedText>
    </ModalDialog>
  );
}
