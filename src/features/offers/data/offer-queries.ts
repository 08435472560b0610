import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { reloadQueries } from '../../../core/query/reload-queries';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';

type ShopOffer = Schemas['ShopOffer'];

const OFFERS_QUERY_KEY = ['shop', 'offers'];

const STATUS_ORDER: Record<Schemas['OfferStatus'], number> = { running: 0, scheduled: 1, ended: 2 };

function compareOffers(first: ShopOffer, second: ShopOffer): number {
  return STATUS_ORDER[first.status] - STATUS_ORDER[second.status];
}

export function useShopOffers(): PagedQuery<ShopOffer> {
  const { api } = useServices();
  return usePagedQuery({
    ...useLiveOptions(),
    queryKey: OFFERS_QUERY_KEY,
    compareItems: compareOffers,
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/shop/offers', { params: { query: { cursor } } })),
  });
}

/** Returns a function that resolves once the list is current, even under another screen. */
function useReloadOffers(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => reloadQueries(queryClient, { queryKey: OFFERS_QUERY_KEY, refetchType: 'all' });
}

export function useSaveOffer(offerId: string): (body: Schemas['OfferInput']) => Promise<void> {
  const { api } = useServices();
  const reloadOffers = useReloadOffers();
  return (body) =>
    unwrapResponse(api.PUT('/shop/offers/{offerId}', { params: { path: { offerId } }, body })).then(
      reloadOffers,
    );
}

export function useEndOffer(): UseMutationResult<ShopOffer, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (offerId) =>
      unwrapResponse(api.POST('/shop/offers/{offerId}/end', { params: { path: { offerId } } })),
    onSuccess: useReloadOffers(),
  });
}
