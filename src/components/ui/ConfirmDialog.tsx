import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { ActionButton } from './ActionButton';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

export interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** The dialog closes when this succeeds, and shows its error otherwise. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const confirmation = useAction(async () => {
    await onConfirm();
    dialogProps.onClose();
  });
  return (
    <Dialog {...dialogProps}>
      {children}
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        action={confirmation}
      />
      <Button label="Cancel" onPress={dialogProps.onClose} />
    </Dialog>
  );
}
