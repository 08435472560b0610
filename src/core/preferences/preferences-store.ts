import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../platform/platform';
import { loadPersistedStore } from '../storage/persisted-store';

export interface Preferences {
  /** The postcode of the latest search, which selects the offers on Home. */
  readonly postcode?: string;
}

export type PreferencesStore = StoreApi<Preferences>;

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore<Preferences>({ storage, key: 'preferences', initialState: {} });
}
