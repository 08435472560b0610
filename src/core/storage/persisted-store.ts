import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../../platform/platform';

interface PersistedStoreOptions<State> {
  readonly storage: KeyValueStorage;
  readonly key: string;
  readonly initialState: State;
}

/**
 * Creates a store that writes each change to `storage`, and resolves once the stored state is loaded.
 * It rejects when that state cannot be read, because the next change would overwrite it.
 */
export function loadPersistedStore<State>({
  storage,
  key,
  initialState,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  return new Promise((resolve, reject) => {
    const store = createStore<State>()(
      persist(() => initialState, {
        name: key,
        version: 1,
        storage: createJSONStorage(() => storage),
        onRehydrateStorage: () => (_state, error) => {
          if (error) {
            reject(new Error(`cannot load storage key "${key}"`, { cause: error }));
          } else {
            resolve(store);
          }
        },
      }),
    );
  });
}
