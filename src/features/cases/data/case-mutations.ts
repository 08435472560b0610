import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useIdempotentCall } from '../../../core/api/use-idempotent-call';
import { useServices } from '../../../core/services';
import { storeRequest } from '../../estimate/data/request-queries';
import { useDraftStore } from '../../estimate/store/draft-context';
import { invalidateCases, storeCase } from './case-queries';

type Case = Schemas['Case'];

export type CaseMutation<Input = void> = UseMutationResult<Case, Error, Input>;

function useCaseMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Case>,
  onSuccess?: (repairCase: Case) => void,
): CaseMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (repairCase) => {
      onSuccess?.(repairCase);
      storeCase(queryClient, repairCase);
    },
    // A refusal means that the case has changed, and a write that timed out may have succeeded.
    onError: () => void invalidateCases(queryClient),
  });
}

/** Sends the request to the repairer of the quote whose id is passed to `mutate`. */
export function useSubmitRequest(requestId: string): CaseMutation<string> {
  const { api } = useServices();
  const draftStore = useDraftStore();
  const callIdempotently = useIdempotentCall();
  return useCaseMutation(
    (quoteId) => {
      draftStore.recordSubmissionAttempt(requestId);
      return callIdempotently((header) =>
        unwrapResponse(
          api.POST('/requests/{requestId}/submit', {
            params: { path: { requestId }, header },
            body: { quoteId },
          }),
        ),
      );
    },
    () => draftStore.discardDraftOf(requestId),
  );
}

export function useWithdrawSubmission(requestId: string): CaseMutation {
  const { api } = useServices();
  return useCaseMutation(() =>
    unwrapResponse(api.POST('/requests/{requestId}/withdraw', { params: { path: { requestId } } })),
  );
}

export function useCancelRequest(requestId: string): CaseMutation {
  const { api } = useServices();
  const draftStore = useDraftStore();
  return useCaseMutation(
    () =>
      unwrapResponse(api.POST('/requests/{requestId}/cancel', { params: { path: { requestId } } })),
    () => draftStore.discardDraftOf(requestId),
  );
}

export function useCloseRequest(requestId: string): CaseMutation<Schemas['ClosureInput']> {
  const { api } = useServices();
  return useCaseMutation((body) =>
    unwrapResponse(
      api.POST('/requests/{requestId}/close', { params: { path: { requestId } }, body }),
    ),
  );
}

export function useAnswerPriceChange(
  priceChangeId: string,
): CaseMutation<Schemas['PriceChangeAnswer']> {
  const { api } = useServices();
  return useCaseMutation((body) =>
    unwrapResponse(
      api.POST('/price-changes/{priceChangeId}/answer', {
        params: { path: { priceChangeId } },
        body,
      }),
    ),
  );
}

/** Corrects each item to the type and severity that the repairer proposed. */
export function useApplyProposals(
  requestId: string,
): UseMutationResult<void, Error, readonly Schemas['DamageProposal'][]> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (proposals) => {
      for (const { itemId, ...damage } of proposals) {
        const request = await unwrapResponse(
          api.PUT('/requests/{requestId}/items/{itemId}/correction', {
            params: { path: { requestId, itemId } },
            body: damage,
          }),
        );
        storeRequest(queryClient, request);
      }
    },
    onSettled: () => void invalidateCases(queryClient),
  });
}
