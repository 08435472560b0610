import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useIdempotentCall } from '../../../core/api/use-idempotent-call';
import { reloadQueries } from '../../../core/query/reload-queries';
import { updatePagedItems } from '../../../core/query/update-paged-items';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';

type CuratedShop = Schemas['CuratedShop'];

const QUEUE_QUERY_KEY = ['curation', 'shops'];

function getCuratedShopQueryKey(repairerId: string): string[] {
  return ['curation', 'shop', repairerId];
}

export function useCuratedShops(
  status: Schemas['RepairerStatus'],
  search: string,
): PagedQuery<Schemas['CuratedShopSummary']> {
  const { api } = useServices();
  return usePagedQuery({
    ...useLiveOptions(),
    queryKey: [...QUEUE_QUERY_KEY, status, search],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/curation/repairers', {
          params: { query: { status, search: search || undefined, cursor } },
        }),
      ),
  });
}

export function useCuratedShop(repairerId: string): UseQueryResult<CuratedShop> {
  const { api } = useServices();
  return useQuery({
    ...useLiveOptions(),
    queryKey: getCuratedShopQueryKey(repairerId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/curation/repairers/{repairerId}', { params: { path: { repairerId } } }),
      ),
  });
}

interface CuratedShopCommands {
  readonly sendDecision: (body: Schemas['DecisionInput']) => Promise<void>;
  readonly saveIdentity: (body: Schemas['ShopIdentity']) => Promise<void>;
}

export function useCuratedShopCommands(repairerId: string): CuratedShopCommands {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const callIdempotently = useIdempotentCall();
  const queryKey = getCuratedShopQueryKey(repairerId);
  const path = { repairerId };

  async function storeResult(call: Promise<CuratedShop>): Promise<void> {
    try {
      const curatedShop = await call;
      // A refresh that started before the write would restore the previous status.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, curatedShop);
      updatePagedItems<Schemas['CuratedShopSummary']>(queryClient, QUEUE_QUERY_KEY, (rows) =>
        rows.filter(({ id, status }) => id !== repairerId || status === curatedShop.shop.status),
      );
      void queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_transition')) {
        await reloadQueries(queryClient, { queryKey });
      }
      throw error;
    }
  }

  return {
    sendDecision: (body) =>
      storeResult(
        callIdempotently((header) =>
          unwrapResponse(
            api.POST('/curation/repairers/{repairerId}/decisions', {
              params: { path, header },
              body,
            }),
          ),
        ),
      ),
    saveIdentity: (body) =>
      storeResult(
        unwrapResponse(
          api.PUT('/curation/repairers/{repairerId}/identity', { params: { path }, body }),
        ),
      ),
  };
}
