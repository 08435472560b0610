import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { Persister, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../../platform/platform';
import { isTransientError } from '../api/api-error';

const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_QUERY_RETRY_COUNT = 1;
const BUSTER_LENGTH = 8;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: (retryCount, error) => retryCount < MAX_QUERY_RETRY_COUNT && isTransientError(error),
      },
      // A write fails at once when offline. The default would queue it and send it unannounced.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps query results in `storage`, so that screens stay readable offline. */
export function createQueryPersister(storage: KeyValueStorage): Persister {
  return createAsyncStoragePersister({ storage, key: 'queryCache' });
}

/** A cache that was stored under another `deviceId` is discarded instead of restored. */
export function createPersistOptions(
  persister: Persister,
  deviceId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    // The stored text identifies the owner without holding the whole credential.
    buster: deviceId.slice(0, BUSTER_LENGTH),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose latest refresh failed, although its data is still readable.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Erases the cache in memory and in storage. The queries on screen load again. */
export async function eraseQueryCache(
  queryClient: QueryClient,
  persister: Persister,
): Promise<void> {
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
  // This comes last because it also drops the throttled writes that the calls above scheduled.
  await persister.removeClient();
}
