import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { nameSchema } from '@swathline/domain/schemas/primitives';
import type { Robot } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useApiWrite } from '@/hooks/useApi';
import { useSites } from '@/hooks/useSites';
import { SitePicker } from '../sites/SitePicker';
import { CardGroup } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { MapPinIcon, PencilIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { PromptDialog } from '../ui/PromptDialog';

/** The owner's controls for a robot's name and site. */
export function IdentityCard({ robot }: { robot: Robot }): ReactNode {
  const sendWrite = useApiWrite();
  const { data: sites = [] } = useSites('unarchived');
  const [dialog, setDialog] = useState<'name' | 'site' | null>(null);
  const [siteId, setSiteId] = useState(robot.siteId);

  function updateRobot(body: { name?: string; siteId?: string }): Promise<Robot> {
    return sendWrite(robotEndpoints.updateRobot, { params: { id: robot.id }, body });
  }

  return (
    <>
      <CardGroup label="Robot">
        <ListRow
          icon={PencilIcon}
          title="Name"
          description={robot.name}
          onPress={() => setDialog('name')}
        />
        <ListRow
          icon={MapPinIcon}
          title="Site"
          description={robot.siteCode ?? 'No site yet'}
          onPress={() => (sites.length > 0 ? setDialog('site') : router.push('/sites/new'))}
        />
      </CardGroup>
      {dialog === 'name' && (
        <PromptDialog
          title="Rename robot"
          label="Display name"
          schema={nameSchema}
          initialText={robot.name}
          onSubmit={(name) => updateRobot({ name })}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'site' && (
        <ConfirmDialog
          title="Move to another site"
          message="Earlier records keep the site code that they were made under."
          confirmLabel="Move robot"
          isConfirmDisabled={!siteId || siteId === robot.siteId}
          onConfirm={() => siteId && updateRobot({ siteId })}
          onClose={() => setDialog(null)}
        >
          <SitePicker sites={sites} siteId={siteId} onChange={setSiteId} />
        </ConfirmDialog>
      )}
    </>
  );
}
