import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapResponse, type ApiClient } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { BADGES_QUERY_KEY } from '../../../core/api/use-badges';
import { reloadQueries } from '../../../core/query/reload-queries';
import { POLL_INTERVAL_MS, useLiveOptions } from '../../../core/query/use-live-options';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';
import { isOpenStatus } from '../domain/case-status';

type Case = Schemas['Case'];

function createCaseQuery(
  api: ApiClient,
  requestId: string,
): { queryKey: QueryKey; queryFn: () => Promise<Case> } {
  return {
    queryKey: ['cases', 'detail', requestId],
    queryFn: () =>
      unwrapResponse(api.GET('/cases/{requestId}', { params: { path: { requestId } } })),
  };
}

export function useCase(requestId: string): UseQueryResult<Case> {
  const { api } = useServices();
  return useQuery({ ...createCaseQuery(api, requestId), ...useLiveOptions() });
}

/** Caches an open case at each change, so that it is readable offline, and returns the cached case. */
export function usePrefetchedCase({
  id,
  status,
  updatedAt,
}: Schemas['CaseSummary']): Case | undefined {
  const { api } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isOpenStatus(status)) {
      void queryClient.prefetchQuery(createCaseQuery(api, id));
    }
  }, [api, queryClient, id, status, updatedAt]);
  return useQuery({ ...createCaseQuery(api, id), enabled: false }).data;
}

/** Lists the driver's cases. It polls on every screen, because the reminders depend on it. */
export function useCases(): PagedQuery<Schemas['CaseSummary']> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['cases', 'list'],
    fetchPage: (cursor) => unwrapResponse(api.GET('/cases', { params: { query: { cursor } } })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Refreshes the list, the details and the badges. Resolves once those on screen have reloaded. */
export async function invalidateCases(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    reloadQueries(queryClient, { queryKey: ['cases'] }),
    reloadQueries(queryClient, { queryKey: BADGES_QUERY_KEY }),
  ]);
}

/** Caches a case that a write returned, and refreshes what depends on it. */
export function storeCase(queryClient: QueryClient, repairCase: Case): void {
  queryClient.setQueryData(['cases', 'detail', repairCase.request.id], repairCase);
  void invalidateCases(queryClient);
}

/** Shows a booking that a write returned in its case, without waiting for the case to reload. */
export function storeBooking(queryClient: QueryClient, booking: Schemas['Booking']): void {
  queryClient.setQueryData<Case>(
    ['cases', 'detail', booking.requestId],
    (repairCase) =>
      repairCase && {
        ...repairCase,
        booking,
        request: { ...repairCase.request, status: 'booked' },
        submission: { ...repairCase.submission, status: 'booked' },
        // Only the server knows the new actions.
        actions: [],
      },
  );
  void invalidateCases(queryClient);
}
