import type { ReactNode } from 'react';
import { SiteRoute } from '@/components/sites/SiteRoute';
import { SiteScreen } from '@/components/sites/SiteScreen';

export default function SitePageRoute(): ReactNode {
  return <SiteRoute>{(site) => <SiteScreen site={site} />}</SiteRoute>;
}
