import { nameSchema } from '@swathline/domain/schemas/primitives';
import { type ReactNode, useState } from 'react';
import { useAppServices, useUser } from '@/hooks/useServices';
import { CardGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LogOutIcon, TrashIcon, UserIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PromptDialog } from '../ui/PromptDialog';

export function AccountCard(): ReactNode {
  const { auth } = useAppServices();
  const { displayName } = useUser();
  const [dialog, setDialog] = useState<'name' | 'signOut' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <CardGroup label="Account">
        <ListRow
          icon={UserIcon}
          title="Display name"
          description={displayName}
          onPress={() => setDialog('name')}
        />
        <ListRow
          icon={LogOutIcon}
          tone="neutral"
          title="Sign out"
          description="This phone stops receiving alerts"
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon={TrashIcon}
          tone="danger"
          title="Delete account"
          description="Removes your robots and ends your shares"
          onPress={() => setDialog('delete')}
        />
      </CardGroup>
      {dialog === 'name' && (
        <PromptDialog
          title="Your name"
          message="New audit entries and acknowledgements show it."
          label="Display name"
          schema={nameSchema}
          initialText={displayName}
          onSubmit={(name) => auth.changeDisplayName(name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message="Unsent recordings and changes stay on this phone until you sign in again."
          confirmLabel="Sign out now"
          onConfirm={() => auth.signOut()}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title="Delete your account?"
          message="Your robots are removed and their monitoring ends. You lose access to their history, so export it first. Audit records keep your name. This cannot be undone."
          confirmLabel="Delete my account"
          onConfirm={() => auth.deleteAccount()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
