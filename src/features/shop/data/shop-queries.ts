import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { useServices } from '../../../core/services';

export const SHOP_PROFILE_QUERY_KEY = ['shop', 'profile'];

const PRICE_PREVIEW_CACHE_MS = 60_000;

/** Reads the signed-in repairer's shop. `data` is null until the repairer has registered one. */
export function useShop(): UseQueryResult<Schemas['Shop'] | null> {
  const { api } = useServices();
  return useQuery({
    ...useLiveOptions(),
    queryKey: SHOP_PROFILE_QUERY_KEY,
    queryFn: () =>
      unwrapResponse(api.GET('/shop')).catch((error: unknown) => {
        if (hasErrorCode(error, 'shop_required')) {
          return null;
        }
        throw error;
      }),
  });
}

/** Prices typical repairs at `rates`. The previous prices stay while the next ones load. */
export function usePricePreview(
  rates: Schemas['Rates'] | undefined,
): UseQueryResult<Schemas['PricePreview']> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['shop', 'pricePreview', rates],
    queryFn: rates
      ? () => unwrapResponse(api.POST('/shop/price-preview', { body: rates }))
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: PRICE_PREVIEW_CACHE_MS,
  });
}
