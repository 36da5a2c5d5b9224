import type { ReactNode } from 'react';
import type { Action } from '@/hooks/useAction';
import { ErrorBanner } from './Banner';
import { Button, type ButtonProps } from './Button';

/** A button for an action, with its progress, and its error above it. */
export function ActionButton({
  action,
  ...buttonProps
}: Omit<ButtonProps, 'onPress' | 'isBusy'> & { action: Action }): ReactNode {
  return (
    <>
      <ErrorBanner error={action.error} />
      <Button variant="primary" {...buttonProps} isBusy={action.isPending} onPress={action.run} />
    </>
  );
}
