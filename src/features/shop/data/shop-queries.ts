import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { useServices } from '../../../core/services';

export const SHOP_PROFILE_QUERY_KEY = ['shop', 'profile'];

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
