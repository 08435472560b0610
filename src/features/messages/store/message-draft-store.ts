import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import { loadPersistedStore } from '../../../core/storage/persisted-store';
import type { KeyValueStorage } from '../../../platform/platform';
import type { DraftPhoto } from '../../photos/domain/draft-photo';

export interface MessageContent {
  readonly text: string;
  readonly photos: readonly DraftPhoto[];
  /** Set at the first attempt to send. */
  readonly idempotencyKey?: string;
}

/** The unsent message of each thread, by submission id. */
export type MessageDrafts = Readonly<Record<string, MessageContent | undefined>>;

export type MessageDraftStore = StoreApi<MessageDrafts>;

export function loadMessageDraftStore(storage: KeyValueStorage): Promise<MessageDraftStore> {
  return loadPersistedStore<MessageDrafts>({ storage, key: 'unsentMessages', initialState: {} });
}

export const MessageDraftContext = createContext<MessageDraftStore | null>(null);

export function useMessageDraftStore(): MessageDraftStore {
  const store = useContext(MessageDraftContext);
  if (!store) {
    throw new Error('useMessageDraftStore was called outside MessageDraftContext');
  }
  return store;
}
