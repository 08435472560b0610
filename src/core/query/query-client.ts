import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../../platform/platform';
import { isTransientError } from '../api/api-error';

const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_QUERY_RETRY_COUNT = 1;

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
export function createPersistOptions(
  storage: KeyValueStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose latest refresh failed, although its data is still readable.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
