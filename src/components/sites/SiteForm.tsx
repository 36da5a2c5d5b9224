import { zodResolver } from '@hookform/resolvers/zod';
import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import { type Site, siteInputSchema } from '@swathline/domain/schemas/sites';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiWrite } from '@/hooks/useApi';
import { useSubmit } from '@/hooks/useSubmit';
import { getPhoneTimeZone } from '@/lib/format/time';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { UnsavedChangesGuard } from '../ui/LeaveGuard';
import { ScreenBody } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { SiteRemoval } from './SiteRemoval';

/** Edits `site`, or without one creates a site. */
export function SiteForm({ site }: { site?: Site }): ReactNode {
  const sendWrite = useApiWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(siteInputSchema),
    defaultValues: {
      code: site?.code ?? '',
      name: site?.name ?? '',
      timeZone: site?.timeZone ?? getPhoneTimeZone(),
    },
  });
  const save = useSubmit(handleSubmit, async (body) => {
    await (site
      ? sendWrite(siteEndpoints.updateSite, { params: { id: site.id }, body })
      : sendWrite(siteEndpoints.createSite, { body }));
    router.back();
  });

  return (
    <ScreenBody footer={<ActionButton label={site ? 'Save site' : 'Create site'} action={save} />}>
      <Card gap="lg">
        <TextField
          control={control}
          name="code"
          label="Site code"
          hint={
            site
              ? 'Saved sessions keep the code that they were made under.'
              : '3 to 10 letters or digits, such as an airport code.'
          }
          isIdentifier
        />
        <TextField control={control} name="name" label="Site name" autoCapitalize="words" />
        <TextField
          control={control}
          name="timeZone"
          label="Time zone"
          hint="A zone or its city, such as Amsterdam. History and exports use its days."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {site && !formState.isDirty && <SiteRemoval site={site} />}
      <UnsavedChangesGuard hasChanges={formState.isDirty} save={save} />
    </ScreenBody>
  );
}
