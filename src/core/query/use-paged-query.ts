import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  readonly items: Item[];
  readonly nextCursor?: string;
}

interface PagedQueryOptions<Item> {
  readonly queryKey: QueryKey;
  readonly fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  readonly subscribed?: boolean;
  readonly refetchInterval?: number;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Reads a paginated list. `data` holds the items of every page loaded so far. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    // The first page's cursor is null because the persisted cache is JSON, which has no undefined.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
