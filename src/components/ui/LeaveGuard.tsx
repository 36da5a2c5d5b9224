import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import type { Action } from '@/hooks/useAction';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

type LeaveGuardProps = { isActive: boolean } & Omit<ConfirmDialogProps, 'onConfirm' | 'onClose'>;

/** While active, asks before the back button, the back gesture or the header closes the screen. */
export function LeaveGuard({ isActive, ...dialogProps }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

/** Guards a form's changes, but lets `save` close the screen once it has started. */
export function UnsavedChangesGuard({
  hasChanges,
  save,
}: {
  hasChanges: boolean;
  save?: Action;
}): ReactNode {
  const isSaving = save?.status === 'pending' || save?.status === 'succeeded';
  return (
    <LeaveGuard
      isActive={hasChanges && !isSaving}
      isDestructive
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard changes"
    />
  );
}
