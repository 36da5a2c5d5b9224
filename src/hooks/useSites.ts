import { siteEndpoints } from '@swathline/domain/endpoints/sites';
import type { Site } from '@swathline/domain/schemas/sites';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createQuery } from '@/lib/api/queries';
import { useServices } from './useServices';

export function useSites(scope: 'all' | 'unarchived'): UseQueryResult<Site[]> {
  return useQuery({
    ...createQuery(useServices().api, siteEndpoints.listSites, {}),
    select: ({ items }) => items.filter(({ archivedAt }) => scope === 'all' || !archivedAt),
  });
}
