import { zodResolver } from '@hookform/resolvers/zod';
import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { claimInputSchema } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useApiWrite } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { useSites } from '@/hooks/useSites';
import { useSubmit } from '@/hooks/useSubmit';
import { getPhoneTimeZone } from '@/lib/format/time';
import { SitePicker } from '../sites/SitePicker';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { UnsavedChangesGuard } from '../ui/LeaveGuard';
import { Screen, ScreenBody } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { NearbyRobots } from './NearbyRobots';

export function PairingScreen(): ReactNode {
  const { bluetooth, scanner } = useServices();
  const sendWrite = useApiWrite();
  const { data: sites = [] } = useSites('unarchived');
  const [siteId, setSiteId] = useState<string | null>(null);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(claimInputSchema),
    defaultValues: { serial: '', pin: '', name: '' },
  });
  const selectedSerial = useWatch({ control, name: 'serial' });

  const claim = useSubmit(handleSubmit, async (values) => {
    const robot = await sendWrite(robotEndpoints.claimRobot, {
      body: { ...values, siteId, timeZone: getPhoneTimeZone() },
    });
    // The claim stands without Bluetooth; the dashboard offers to connect later.
    if (scanner.isInRange(robot.serial)) bluetooth.connect(robot).catch(() => {});
    router.back();
  });

  return (
    <Screen title="Add robot">
      <ScreenBody footer={<ActionButton label="Claim robot" action={claim} />}>
        <NearbyRobots
          selectedSerial={selectedSerial}
          onSelect={(serial) => setValue('serial', serial, { shouldValidate: true })}
        />
        <Card>
          <TextField control={control} name="serial" label="Serial number" isIdentifier />
          <TextField
            control={control}
            name="pin"
            label="Pairing PIN"
            hint="The 6 digits printed on the machine."
            isIdentifier
            inputMode="numeric"
          />
          <TextField
            control={control}
            name="name"
            label="Display name"
            placeholder="For example, Runway West"
            autoCapitalize="words"
          />
          {sites.length > 0 && (
            <SitePicker
              sites={sites}
              siteId={siteId}
              placeholder="No site yet"
              onChange={setSiteId}
            />
          )}
        </Card>
      </ScreenBody>
      <UnsavedChangesGuard hasChanges={formState.isDirty} save={claim} />
    </Screen>
  );
}
