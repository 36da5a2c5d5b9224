import { zodResolver } from '@hookform/resolvers/zod';
import { hasSameValues } from '@swathline/domain/mapping/params';
import { paramValuesSchema } from '@swathline/domain/schemas/params';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useIsInRange } from '@/hooks/useBluetooth';
import { useParamsView } from '@/hooks/useParamsView';
import { usePreferences, useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { formatParamValues } from '@/lib/format/labels';
import { createNumberInputSchema } from '@/lib/format/numberInput';
import { useRouteRobot } from '../robot/RobotRoute';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { UnsavedChangesGuard } from '../ui/LeaveGuard';
import { ScreenBody } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { PARAM_FIELDS } from './fields';
import { SyncStatus } from './SyncStatus';

const { shape } = paramValuesSchema;
const formSchema = z.object({
  cutHeightOffsetMm: createNumberInputSchema(shape.cutHeightOffsetMm),
  edgeOverlapCm: createNumberInputSchema(shape.edgeOverlapCm),
  corridorWidthM: createNumberInputSchema(shape.corridorWidthM),
});

export function ParamsForm(): ReactNode {
  const robot = useRouteRobot();
  const { bluetooth, paramsWriter } = useServices();
  const { unitSystem } = usePreferences();
  const isInRange = useIsInRange(robot.serial);
  const params = useParamsView(robot);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    values: {
      cutHeightOffsetMm: String(params.cutHeightOffsetMm),
      edgeOverlapCm: String(params.edgeOverlapCm),
      corridorWidthM: String(params.corridorWidthM),
    },
  });
  const { data: typedValues } = formSchema.safeParse(useWatch({ control }));
  const hasChanges = typedValues !== undefined && !hasSameValues(typedValues, params);
  // The robot stores whole metric steps, so the fields stay metric and show the imperial value.
  const imperialTexts =
    unitSystem === 'imperial' && typedValues && formatParamValues(typedValues, unitSystem);

  const save = useSubmit(handleSubmit, async (values) => {
    // If the connection fails, the change goes through the cloud.
    if (isInRange) await bluetooth.connect(robot).catch(() => {});
    await paramsWriter.saveParams(robot, { ...values, version: params.version });
  });

  return (
    <ScreenBody footer={<ActionButton label="Save" isDisabled={!hasChanges} action={save} />}>
      <SyncStatus robot={robot} params={params} />
      <Card gap="lg">
        {PARAM_FIELDS.map(({ hint, ...field }) => (
          <TextField
            key={field.name}
            control={control}
            {...field}
            hint={imperialTexts ? `Equals ${imperialTexts[field.name]}. ${hint}` : hint}
            selectTextOnFocus
          />
        ))}
      </Card>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </ScreenBody>
  );
}
