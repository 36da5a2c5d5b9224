import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import type { Site } from '@swathline/domain/schemas/sites';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useApiWrite } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/lib/api/apiClient';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { ConfirmButton } from '../ui/ConfirmButton';
import { ArchiveIcon, ArchiveRestoreIcon, TrashIcon } from '../ui/icons';

/** Deletes a site, or archives it when its sessions block the deletion. */
export function SiteRemoval({ site }: { site: Site }): ReactNode {
  const { api, queryClient } = useServices();
  const sendWrite = useApiWrite();
  const [blockedMessage, setBlockedMessage] = useState<string | null>(null);
  const params = { id: site.id };
  const archival = useAction(() =>
    sendWrite(siteEndpoints.updateSite, { params, body: { archived: !site.archivedAt } }),
  );

  async function deleteSite(): Promise<void> {
    await api.request(siteEndpoints.deleteSite, { params });
    router.dismissTo('/sites');
    await queryClient.invalidateQueries({ queryKey: [siteEndpoints.listSites.url] });
  }

  function offerArchival(error: unknown): void {
    if (!(error instanceof ApiError) || error.code !== 'siteHasSessions') throw error;
    setBlockedMessage(error.message);
  }

  if (site.archivedAt) {
    return (
      <>
        <Banner
          tone="neutral"
          icon={ArchiveIcon}
          title="This site is archived"
          message="Its records stay, and it takes no new recording."
        />
        <ActionButton
          label="Restore site"
          variant="secondary"
          icon={ArchiveRestoreIcon}
          action={archival}
        />
      </>
    );
  }
  if (blockedMessage) {
    return (
      <>
        <Banner tone="warning" title="This site cannot be deleted" message={blockedMessage} />
        <ActionButton
          label="Archive site"
          variant="secondary"
          icon={ArchiveIcon}
          action={archival}
        />
      </>
    );
  }
  return (
    <ConfirmButton
      label="Delete site"
      variant="danger"
      icon={TrashIcon}
      title={`Delete ${site.code}?`}
      message="Its robots stay in your fleet, without a site."
      confirmLabel="Delete"
      onConfirm={() => deleteSite().catch(offerArchival)}
    />
  );
}
