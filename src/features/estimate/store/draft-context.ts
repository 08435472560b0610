import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '../domain/draft';
import type { DraftStore } from './draft-store';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const draftStore = useContext(DraftContext);
  if (!draftStore) {
    throw new Error('useDraftStore was called outside DraftContext');
  }
  return draftStore;
}

export function useDraft(): Draft | null {
  return useStore(useDraftStore().state, (state) => state.draft);
}
