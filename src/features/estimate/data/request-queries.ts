import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import { removeQuotes } from '../../quotes/data/quote-queries';
import { useDraftStore } from '../store/draft-context';

type RepairRequest = Schemas['RepairRequest'];

const REQUEST_STALE_TIME_MS = 60_000;

export const CORRECTION_MUTATION_KEY = ['correction'];

/** Caches a request that was just written, and drops the quotes that the write outdated. */
export function storeRequest(queryClient: QueryClient, request: RepairRequest): void {
  queryClient.setQueryData(['request', request.id], request);
  removeQuotes(queryClient, request.id);
}

/** Mirrors the server, which saves the search of each listing of quotes with its request. */
export function storeSearch(
  queryClient: QueryClient,
  requestId: string,
  search: Schemas['QuoteSearch'],
): void {
  queryClient.setQueryData<RepairRequest>(
    ['request', requestId],
    (request) => request && { ...request, search },
  );
}

export function useRequest(requestId: string): UseQueryResult<RepairRequest> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['request', requestId],
    queryFn: () =>
      unwrapResponse(api.GET('/requests/{requestId}', { params: { path: { requestId } } })),
    staleTime: REQUEST_STALE_TIME_MS,
  });
}

export function useCorrection(
  requestId: string,
  itemId: string,
): UseMutationResult<RepairRequest, Error, Schemas['Damage']> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: CORRECTION_MUTATION_KEY,
    // Each response holds the whole request, so corrections are sent in the order of the taps.
    scope: { id: `correction ${requestId}` },
    mutationFn: (damage) =>
      unwrapResponse(
        api.PUT('/requests/{requestId}/items/{itemId}/correction', {
          params: { path: { requestId, itemId } },
          body: damage,
        }),
      ),
    onSuccess: (request) => storeRequest(queryClient, request),
  });
}

export function useSetDetails(
  requestId: string,
): UseMutationResult<RepairRequest, Error, Schemas['RequestDetails']> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const draftStore = useDraftStore();
  return useMutation({
    mutationFn: (details) =>
      unwrapResponse(
        api.PUT('/requests/{requestId}/details', {
          params: { path: { requestId } },
          body: details,
        }),
      ),
    onSuccess: (request) => {
      storeRequest(queryClient, request);
      // Results also sets the deadline, and Analysis would send the draft's older one again.
      if (draftStore.getDraft()?.id === requestId) {
        draftStore.updateDetails({ completionDeadline: request.details.completionDeadline });
      }
    },
  });
}

export function useSetLocation(
  requestId: string,
): UseMutationResult<RepairRequest, Error, Schemas['LocationInput']> {
  const { api, preferencesStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (location) =>
      unwrapResponse(
        api.PUT('/requests/{requestId}/location', {
          params: { path: { requestId } },
          body: location,
        }),
      ),
    onSuccess: (request) => {
      storeRequest(queryClient, request);
      preferencesStore.setState({ postcode: request.location?.postcode });
    },
  });
}
