import type { QueryClient } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { reloadQueries } from '../../../core/query/reload-queries';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';

export function useReviews(repairerId: string): PagedQuery<Schemas['Review']> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['repairer', repairerId, 'reviews'],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/repairers/{repairerId}/reviews', {
          params: { path: { repairerId }, query: { cursor } },
        }),
      ),
  });
}

/** Refreshes a repairer's reviews, and its profile, which holds the rating. */
export function invalidateReviews(queryClient: QueryClient, repairerId: string): Promise<void> {
  return reloadQueries(queryClient, { queryKey: ['repairer', repairerId] });
}
