import { useQuery } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../query/use-live-options';
import { useServices } from '../services';
import { unwrapResponse } from './api-client';
import type { Schemas } from './types';

export const BADGES_QUERY_KEY = ['badges'];

export function useBadges(): Schemas['Badges'] | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: BADGES_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/badges')),
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
