import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from './use-paged-query';

/**
 * Applies `transform` to each cached page of the lists under `queryKey`. A list under another screen
 * reloads only when it is shown again, so a write must correct it meanwhile.
 */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  transform: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: transform(page.items, index) })),
      },
  );
}
