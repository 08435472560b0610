import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

export interface Page<Item> {
  readonly items: Item[];
  readonly nextCursor?: string;
}

interface PagedQueryOptions<Item> {
  readonly queryKey: QueryKey;
  readonly fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** Sorts the loaded items across pages. The sort is stable. */
  readonly compareItems?: (first: Item, second: Item) => number;
  readonly subscribed?: boolean;
  readonly refetchInterval?: number;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads a paginated list. `data` holds the items of every page loaded so far. */
export function usePagedQuery<Item>({
  fetchPage,
  compareItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const listItems = useCallback(
    ({ pages }: InfiniteData<Page<Item>>) => {
      const items = pages.flatMap((page) => page.items);
      return compareItems ? items.sort(compareItems) : items;
    },
    [compareItems],
  );
  return useInfiniteQuery({
    ...options,
    // The first page's cursor is null because the persisted cache is JSON, which has no undefined.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
  });
}
