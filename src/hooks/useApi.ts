import type { Endpoint, EndpointInput, EndpointOutput } from '@swathline/domain/endpoints/endpoint';
import type { Page } from '@swathline/domain/schemas/primitives';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { ApiClient } from '@/lib/api/apiClient';
import { createQuery } from '@/lib/api/queries';
import { useServices } from './useServices';

type PagedEndpoint = Omit<Endpoint, 'schema'> & {
  schema: Omit<Endpoint['schema'], 'response'> & { response: { 200: z.ZodType<Page<unknown>> } };
};

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  enabled = true,
): UseQueryResult<EndpointOutput<E>> {
  return useQuery({ ...createQuery(useServices().api, endpoint, input), enabled });
}

/** `data` holds the items of every loaded page. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E> & { querystring: object },
): UseInfiniteQueryResult<EndpointOutput<E>['items'][number][]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [endpoint.url, input, 'pages'],
    queryFn: ({ pageParam }) =>
      api.request(endpoint, {
        ...input,
        querystring: { ...input.querystring, cursor: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: (page: EndpointOutput<E>) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** Like `api.request`, and reloads the visible data before it resolves. */
export function useApiWrite(): ApiClient['request'] {
  const { api, queryClient } = useServices();
  return async (endpoint, input) => {
    const result = await api.request(endpoint, input);
    await queryClient.invalidateQueries();
    return result;
  };
}
