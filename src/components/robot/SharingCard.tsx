import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { emailSchema } from '@swathline/domain/schemas/primitives';
import type { Robot } from '@swathline/domain/schemas/robots';
import { type ReactNode, useState } from 'react';
import { useApiWrite } from '@/hooks/useApi';
import { CardGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { UserPlusIcon, XIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PromptDialog } from '../ui/PromptDialog';
import { EMAIL_INPUT_PROPS } from '../ui/TextField';

export function SharingCard({ robot }: { robot: Robot }): ReactNode {
  const sendWrite = useApiWrite();
  const [isAdding, setIsAdding] = useState(false);
  const [revokedEmail, setRevokedEmail] = useState<string | null>(null);
  const params = { id: robot.id };
  return (
    <>
      <CardGroup label="Supervisors">
        {robot.sharedWith.map((email) => (
          <ListRow
            key={email}

            title={email}
            trailing={
              <IconButton
                icon={XIcon}
                label={`Revoke ${email}`}
                onPress={() => setRevokedEmail(email)}
              />
            }
          />
        ))}
        <ListRow
          icon={UserPlusIcon}
          title="Share with a supervisor"
          description="They view, acknowledge, export and report theft"
          onPress={() => setIsAdding(true)}
        />
      </CardGroup>
      {isAdding && (
        <PromptDialog
          title="Share this robot"
          message="They get its alerts, and see it when they sign in with this address."
          label="E-mail address"
          schema={emailSchema}
          inputProps={EMAIL_INPUT_PROPS}
          submitLabel="Share"
          onSubmit={(email) => sendWrite(robotEndpoints.addShare, { params, body: { email } })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {revokedEmail !== null && (
        <ConfirmDialog
          isDestructive
          title="Revoke access?"
          message={`${revokedEmail} will no longer see this robot or get its alerts.`}
          confirmLabel="Revoke access"
          onConfirm={() =>
            sendWrite(robotEndpoints.revokeShare, { params, querystring: { email: revokedEmail } })
          }
          onClose={() => setRevokedEmail(null)}
        />
      )}
    </>
  );
}
