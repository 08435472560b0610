import {
  onlineManager,
  type InvalidateQueryFilters,
  type QueryClient,
} from '@tanstack/react-query';

/**
 * Invalidates the queries, and resolves once those on screen have reloaded or the phone is offline.
 * `invalidateQueries` alone waits for the reconnection, and would keep a finished write pending.
 */
export function reloadQueries(
  queryClient: QueryClient,
  filters: InvalidateQueryFilters,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) {
        resolve();
      }
    });
    void queryClient.invalidateQueries(filters).then(resolve).finally(unsubscribe);
  });
}
