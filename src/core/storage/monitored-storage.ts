import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../platform/platform';

/** The keys whose latest write failed. */
export type UnsavedKeysStore = StoreApi<readonly string[]>;

interface MonitoredStorage {
  readonly storage: KeyValueStorage;
  readonly unsavedKeysStore: UnsavedKeysStore;
}

/**
 * Wraps `storage` for stores that write in the background, where no caller can handle a failure.
 * A failed write resolves, and its key stays in `unsavedKeysStore` until a later one succeeds.
 */
export function monitorWrites(storage: KeyValueStorage): MonitoredStorage {
  const unsavedKeysStore = createStore<readonly string[]>(() => []);

  function recordWrite(key: string, isSaved: boolean): void {
    const otherKeys = unsavedKeysStore.getState().filter((unsavedKey) => unsavedKey !== key);
    unsavedKeysStore.setState(isSaved ? otherKeys : [...otherKeys, key], true);
  }

  return {
    unsavedKeysStore,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem: (key, value) =>
        storage.setItem(key, value).then(
          () => recordWrite(key, true),
          () => recordWrite(key, false),
        ),
    },
  };
}
