import { useQueryClient } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { BADGES_QUERY_KEY } from '../../../core/api/use-badges';
import { useIdempotentCall } from '../../../core/api/use-idempotent-call';
import { reloadQueries } from '../../../core/query/reload-queries';
import { updatePagedItems } from '../../../core/query/update-paged-items';
import { useServices } from '../../../core/services';
import { updateSummaries } from '../domain/update-summaries';
import { getShopCaseQueryKey, SHOP_QUERY_KEY } from './shop-case-queries';

export type ShopCaseCommand =
  | { readonly action: 'accept'; readonly body: Schemas['AcceptanceInput'] }
  | { readonly action: 'decline'; readonly body: Schemas['DeclineInput'] }
  | { readonly action: 'release' | 'cancel'; readonly body: Schemas['ReasonInput'] }
  | { readonly action: 'request_price_change'; readonly body: Schemas['PriceChangeInput'] }
  | { readonly action: 'finish'; readonly body: Schemas['CompletionInput'] }
  | { readonly action: 'receive' | 'no_show' | 'withdraw_price_change' };

interface CommandParams {
  readonly path: { readonly submissionId: string };
  readonly header: { readonly 'Idempotency-Key': string };
}

function postCommand(
  api: ApiClient,
  params: CommandParams,
  command: ShopCaseCommand,
): Promise<Schemas['ShopCase']> {
  const path = '/submissions/{submissionId}';
  switch (command.action) {
    case 'accept':
      return unwrapResponse(api.POST(`${path}/accept`, { params, body: command.body }));
    case 'decline':
      return unwrapResponse(api.POST(`${path}/decline`, { params, body: command.body }));
    case 'release':
    case 'cancel':
      return unwrapResponse(api.POST(`${path}/${command.action}`, { params, body: command.body }));
    case 'request_price_change':
      return unwrapResponse(api.POST(`${path}/price-changes`, { params, body: command.body }));
    case 'withdraw_price_change':
      return unwrapResponse(api.POST(`${path}/withdraw-price-change`, { params }));
    case 'finish':
      return unwrapResponse(api.POST(`${path}/finish`, { params, body: command.body }));
    case 'receive':
      return unwrapResponse(api.POST(`${path}/receive`, { params }));
    case 'no_show':
      return unwrapResponse(api.POST(`${path}/no-show`, { params }));
  }
}

/** Reports whether a command failed because the case has changed since it was loaded. */
export function isConflict(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_transition', 'price_change_pending');
}

/**
 * Returns a function that sends a command and refreshes the shop's lists. On a conflict
 * it rejects after the refresh, so that the caller can show the state that caused the conflict.
 */
export function useShopCaseCommand(
  submissionId: string,
): (command: ShopCaseCommand) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const callIdempotently = useIdempotentCall();

  async function refreshShop(): Promise<void> {
    await Promise.all([
      reloadQueries(queryClient, { queryKey: SHOP_QUERY_KEY }),
      reloadQueries(queryClient, { queryKey: BADGES_QUERY_KEY }),
    ]);
  }

  return async (command) => {
    try {
      const shopCase = await callIdempotently((header) =>
        postCommand(api, { path: { submissionId }, header }, command),
      );
      queryClient.setQueryData(getShopCaseQueryKey(submissionId), shopCase);
      updatePagedItems<Schemas['ShopCaseSummary']>(
        queryClient,
        [...SHOP_QUERY_KEY, 'cases'],
        (summaries) => updateSummaries(summaries, shopCase),
      );
      void refreshShop();
    } catch (error) {
      if (isConflict(error)) {
        await refreshShop();
      }
      throw error;
    }
  };
}
