import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';

export const SHOP_QUERY_KEY = ['shop'];

export function getShopCaseQueryKey(submissionId: string): string[] {
  return [...SHOP_QUERY_KEY, 'case', submissionId];
}

export function useShopCase(submissionId: string): UseQueryResult<Schemas['ShopCase']> {
  const { api } = useServices();
  return useQuery({
    ...useLiveOptions(),
    queryKey: getShopCaseQueryKey(submissionId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/submissions/{submissionId}', { params: { path: { submissionId } } }),
      ),
  });
}

type Summary = Schemas['ShopCaseSummary'];

/** Puts the vehicles in the workshop before the drop-offs to come. */
function compareJobs(first: Summary, second: Summary): number {
  return Number(second.status === 'in_repair') - Number(first.status === 'in_repair');
}

export function useShopCases(view: Schemas['ShopCaseView']): PagedQuery<Summary> {
  const { api } = useServices();
  return usePagedQuery({
    ...useLiveOptions(),
    queryKey: [...SHOP_QUERY_KEY, 'cases', view],
    compareItems: compareJobs,
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/shop/cases', { params: { query: { view, cursor } } })),
  });
}

export function useThreads(): PagedQuery<Schemas['Thread']> {
  const { api } = useServices();
  return usePagedQuery({
    ...useLiveOptions(),
    queryKey: [...SHOP_QUERY_KEY, 'threads'],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/shop/threads', { params: { query: { cursor } } })),
  });
}
