import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../platform/platform';
import type { Language } from '../i18n/language';
import { loadPersistedStore } from '../storage/persisted-store';

export interface Preferences {
  /** The postcode of the latest search, which selects the offers on Home. */
  readonly postcode?: string;
  /** The driver's insurance figures as typed. They never leave the phone. */
  readonly policy?: { readonly premium: string; readonly coefficient: string };
  /** Absent while the app follows the phone's language. */
  readonly language?: Language;
}

export type PreferencesStore = StoreApi<Preferences>;

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore<Preferences>({ storage, key: 'preferences', initialState: {} });
}
