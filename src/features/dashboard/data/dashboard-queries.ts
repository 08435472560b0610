import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { useServices } from '../../../core/services';

export function useDashboard(): UseQueryResult<Schemas['Dashboard']> {
  const { api } = useServices();
  return useQuery({
    ...useLiveOptions(),
    queryKey: ['shop', 'dashboard'],
    queryFn: () => unwrapResponse(api.GET('/shop/dashboard')),
  });
}
