import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import type { Language } from '../../../core/i18n/language';
import { useLanguage } from '../../../core/i18n/use-language';
import { useServices } from '../../../core/services';

type Article = Schemas['Article'];

async function fetchAllArticles(api: ApiClient, language: Language): Promise<Article[]> {
  const articles: Article[] = [];
  let cursor: string | undefined;
  do {
    const page = await unwrapResponse(
      api.GET('/articles', { params: { query: { language, cursor } } }),
    );
    articles.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return articles;
}

/** Reads every published article of the app's language at once, so that all are readable offline. */
export function useArticles(
  options?: Pick<UseQueryOptions<Article[]>, 'refetchOnMount' | 'notifyOnChangeProps'>,
): UseQueryResult<Article[]> {
  const { api } = useServices();
  const language = useLanguage();
  return useQuery({
    ...options,
    queryKey: ['articles', language],
    queryFn: () => fetchAllArticles(api, language),
  });
}

/** Keeps the articles in the cache, without rendering its caller again. */
export function usePrefetchArticles(): void {
  useArticles({ notifyOnChangeProps: [] });
}
