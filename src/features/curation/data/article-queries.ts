import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { reloadQueries } from '../../../core/query/reload-queries';
import { usePagedQuery, type PagedQuery } from '../../../core/query/use-paged-query';
import { useServices } from '../../../core/services';

const ARTICLES_QUERY_KEY = ['curation', 'articles'];

export function useCuratedArticles(): PagedQuery<Schemas['Article']> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ARTICLES_QUERY_KEY,
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/curation/articles', { params: { query: { cursor } } })),
  });
}

function useReloadArticles(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => reloadQueries(queryClient, { queryKey: ARTICLES_QUERY_KEY });
}

export function useSaveArticle(
  articleId: string,
): (body: Schemas['ArticleInput']) => Promise<void> {
  const { api } = useServices();
  const reloadArticles = useReloadArticles();
  return (body) =>
    unwrapResponse(
      api.PUT('/curation/articles/{articleId}', { params: { path: { articleId } }, body }),
    ).then(reloadArticles);
}

export function useDeleteArticle(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (articleId) =>
      unwrapResponse(
        api.DELETE('/curation/articles/{articleId}', { params: { path: { articleId } } }),
      ),
    onSuccess: useReloadArticles(),
  });
}
