import type { ParamValues } from '@swathline/domain/schemas/params';
import type { Robot } from '@swathline/domain/schemas/robots';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { usePreferences, useServices } from '@/hooks/useServices';
import { formatParamValues } from '@/lib/format/labels';
import type { ParamsView } from '@/store/mapping/paramsView';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { CircleCheckIcon, ClockIcon } from '../ui/icons';
import { ValueRow } from '../ui/Values';
import { PARAM_FIELDS } from './fields';

function ValuesCard({ title, values }: { title: string; values: ParamValues }): ReactNode {
  const texts = formatParamValues(values, usePreferences().unitSystem);
  return (
    <Card label={title} gap="sm">
      {PARAM_FIELDS.map(({ name, label }) => (
        <ValueRow key={name} label={label} value={texts[name]} />
      ))}
    </Card>
  );
}

export function SyncStatus({ robot, params }: { robot: Robot; params: ParamsView }): ReactNode {
  const { paramsWriter } = useServices();
  const dismissal = useAction(() => paramsWriter.dismissFailure(robot));
  const { syncState, conflict, isUnsent, refusalMessage, version } = params;

  if (syncState === 'pending') {
    return (
      <Banner
        tone="warning"
        icon={ClockIcon}
        title="Pending"
        message={
          isUnsent
            ? 'Kept on this phone, and sent when you are online.'
            : 'The robot receives it with its next report.'
        }
      />
    );
  }
  if (syncState === 'synced' && !conflict)
    return (
      <Banner
        tone="success"
        icon={CircleCheckIcon}
        title="Synced"
        message={`The robot has these values (version ${version}).`}
      />
    );
  return (
    <>
      <Banner
        tone="danger"
        title={conflict ? 'Conflict' : 'Failed'}
        message={
          refusalMessage ??
          'The parameters were also changed elsewhere. The robot’s values were kept.'
        }
      />
      {conflict && <ValuesCard title="Kept" values={params} />}
      {conflict && <ValuesCard title="Not applied" values={conflict} />}
      <ActionButton label="Accept the robot’s values" variant="secondary" action={dismissal} />
    </>
  );
}
