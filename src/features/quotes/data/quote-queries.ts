import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import type { QuoteSearch } from '../domain/search';

export function useQuotes(
  requestId: string,
  search: QuoteSearch,
): UseQueryResult<Schemas['QuoteList']> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['quotes', requestId, search],
    queryFn: () =>
      unwrapResponse(
        api.GET('/requests/{requestId}/quotes', { params: { path: { requestId }, query: search } }),
      ),
  });
}

/** Forgets a request's quotes, so that a lapsed price is never shown. An open list reloads. */
export function removeQuotes(queryClient: QueryClient, requestId: string): void {
  void queryClient.resetQueries({ queryKey: ['quotes', requestId] });
}
