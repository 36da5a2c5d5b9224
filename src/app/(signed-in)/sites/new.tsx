import type { ReactNode } from 'react';
import { SiteForm } from '@/components/sites/SiteForm';
import { Screen } from '@/components/ui/Screen';

export default function NewSiteRoute(): ReactNode {
  return (
    <Screen title="New site">
      <SiteForm />
    </Screen>
  );
}
