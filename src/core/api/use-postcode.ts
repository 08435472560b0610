import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { postcodeSchema } from '../forms/postcode';
import { useServices } from '../services';
import { unwrapResponse } from './api-client';
import type { Schemas } from './types';

/** Looks up the town as soon as `text` is a complete postcode. */
export function usePostcode(text: string): UseQueryResult<Schemas['Location']> {
  const { api } = useServices();
  const postcode = postcodeSchema.safeParse(text).data;
  return useQuery({
    queryKey: ['postcode', postcode],
    queryFn: postcode
      ? () => unwrapResponse(api.GET('/postcodes/{postcode}', { params: { path: { postcode } } }))
      : skipToken,
    staleTime: Infinity,
  });
}
