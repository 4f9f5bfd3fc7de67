import { useState } from 'react';

import { Button, type ButtonProps } from './Button';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  dialog: Omit<ConfirmDialogProps, 'onConfirm' | 'onClose'>;
  onConfirm(): void;
}

/** A button that asks for confirmation before it acts. */
export function ConfirmButton({ dialog, onConfirm, ...buttonProps }: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <ConfirmDialog onConfirm={onConfirm} onClose={() => setIsOpen(false)} {...dialog} />
      )}
    </>
  );
}
