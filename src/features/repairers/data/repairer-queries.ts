import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';

export function useRepairer(repairerId: string): UseQueryResult<Schemas['Repairer']> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['repairer', repairerId],
    queryFn: () =>
      unwrapResponse(api.GET('/repairers/{repairerId}', { params: { path: { repairerId } } })),
  });
}

/** Lists the offers near the latest search, or in the whole country before the first one. */
export function usePromotions(): UseQueryResult<Schemas['Promotion'][]> {
  const { api, preferencesStore } = useServices();
  const postcode = useStore(preferencesStore, (preferences) => preferences.postcode);
  return useQuery({
    queryKey: ['promotions', postcode],
    queryFn: () => unwrapResponse(api.GET('/promotions', { params: { query: { postcode } } })),
    select: (page) => page.items,
  });
}
