import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

type ConfirmButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'fill'> &
  Omit<ConfirmDialogProps, 'onClose' | 'isDestructive'>;

/** A button that asks for confirmation before it acts. */
export function ConfirmButton({
  label,
  icon,
  variant,
  fill,
  ...dialogProps
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant={variant}
        fill={fill}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          isDestructive={variant === 'danger'}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
