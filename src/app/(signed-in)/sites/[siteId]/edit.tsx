import type { ReactNode } from 'react';
import { SiteForm } from '@/components/sites/SiteForm';
import { SiteRoute } from '@/components/sites/SiteRoute';
import { Screen } from '@/components/ui/Screen';

export default function EditSiteRoute(): ReactNode {
  return (
    <SiteRoute>
      {(site) => (
        <Screen title="Edit site" subtitle={site.code}>
          <SiteForm site={site} />
        </Screen>
      )}
    </SiteRoute>
  );
}
