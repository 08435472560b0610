import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import { loadPersistedStore } from '../../../core/storage/persisted-store';
import type { KeyValueStorage, PhotoFiles } from '../../../platform/platform';
import type { DraftPhoto } from '../../photos/domain/draft-photo';
import { removePhotoFiles } from '../../photos/data/photo-files';

export interface MessageContent {
  readonly text: string;
  readonly photos: readonly DraftPhoto[];
}

/** The unsent message of each thread, by submission id. */
type MessageDrafts = Readonly<Record<string, MessageContent | undefined>>;

export type MessageDraftStore = StoreApi<MessageDrafts>;

export function loadMessageDraftStore(storage: KeyValueStorage): Promise<MessageDraftStore> {
  return loadPersistedStore<MessageDrafts>({ storage, key: 'unsentMessages', initialState: {} });
}

export function discardMessageDrafts(store: MessageDraftStore, photoFiles: PhotoFiles): void {
  const photos = Object.values(store.getState()).flatMap((draft) => draft?.photos ?? []);
  removePhotoFiles(photoFiles, photos);
  store.setState({}, true);
}

export const MessageDraftContext = createContext<MessageDraftStore | null>(null);

export function useMessageDraftStore(): MessageDraftStore {
  const store = useContext(MessageDraftContext);
  if (!store) {
    throw new Error('useMessageDraftStore was called outside MessageDraftContext');
  }
  return store;
}
