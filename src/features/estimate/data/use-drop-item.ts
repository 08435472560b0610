import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '../../../core/api/api-client';
import { ApiError } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import { invalidateCases } from '../../cases/data/case-queries';
import { convertRequestToDraft, createRequestInput } from '../domain/draft';
import { useDraftStore } from '../store/draft-context';
import { storeRequest } from './request-queries';

/** Succeeds when the item is already absent, so that a retry resumes after a failure. */
async function removeRequestItem(
  api: ApiClient,
  requestId: string,
  itemId: string,
): Promise<Schemas['RepairRequest']> {
  const params = { path: { requestId } };
  const request = await unwrapResponse(api.GET('/requests/{requestId}', { params }));
  const items = request.items.filter((item) => item.id !== itemId);
  if (items.length < request.items.length) {
    const draft = convertRequestToDraft({ ...request, items, version: request.version + 1 });
    await unwrapResponse(api.POST('/requests', { body: createRequestInput(draft) }));
  }
  return unwrapResponse(api.POST('/requests/{requestId}/analyse', { params }));
}

/** Removes the item whose id is passed to `mutate`, and returns the repairer's new quote. */
export function useDropItem(
  requestId: string,
  repairerId: string,
): UseMutationResult<Schemas['Quote'], Error, string> {
  const { api } = useServices();
  const draftStore = useDraftStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (itemId) => {
      storeRequest(queryClient, await removeRequestItem(api, requestId, itemId));
      if (draftStore.getDraft()?.id === requestId) {
        draftStore.removeItem(itemId);
      }
      const { items } = await unwrapResponse(
        api.GET('/requests/{requestId}/quotes', {
          params: { path: { requestId }, query: { repairerId } },
        }),
      );
      if (!items[0]) {
        throw new ApiError('repairer_unavailable', {
          detail: `repairer ${repairerId} has no quote for request ${requestId}`,
        });
      }
      return items[0];
    },
    onSettled: () => void invalidateCases(queryClient),
  });
}
