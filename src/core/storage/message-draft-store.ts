import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../platform/platform';
import { loadPersistedStore } from './persisted-store';

/** The unsent text of each thread, by submission id. */
type MessageDrafts = Readonly<Record<string, string | undefined>>;

export type MessageDraftStore = StoreApi<MessageDrafts>;

export function loadMessageDraftStore(storage: KeyValueStorage): Promise<MessageDraftStore> {
  return loadPersistedStore<MessageDrafts>({ storage, key: 'messageDrafts', initialState: {} });
}
