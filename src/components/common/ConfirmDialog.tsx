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

  return (
    <ModalDialog
      title={title}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: handleConfirm,
        },
        { label: cancelLabel, variant: 'neutral', onPress: onClose },
      ]}
      onDismiss={onClose}
    >
      <ThemedText color="onSurfaceVariant">{message}</ThemedText>
    </ModalDialog>
  );
}
