import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import type { Site } from '@swathline/domain/schemas/sites';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApi';
import { QueryFallback } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';

/** Loads the site of the `siteId` route parameter. */
export function SiteRoute({ children }: { children: (site: Site) => ReactNode }): ReactNode {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const query = useApiQuery(siteEndpoints.getSite, { params: { id: siteId } });
  return query.data ? (
    children(query.data)
  ) : (
    <Screen title="Site">
      <QueryFallback query={query} />
    </Screen>
  );
}
