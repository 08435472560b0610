import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import { loadPersistedStore } from '../../../core/storage/persisted-store';
import type { KeyValueStorage, PhotoFiles } from '../../../platform/platform';
import { removePhotoFiles } from '../../photos/data/photo-files';
import type { SectionName } from '../domain/sections';
import { EMPTY_SHOP_FORM, type ShopFormValues } from '../domain/shop-form';

export interface OnboardingDraft {
  /** The current step. Without it, the introduction is shown. */
  readonly section?: SectionName;
  readonly values: ShopFormValues;
}

/** The registration in progress, stored on the phone at each edit. */
export type OnboardingStore = StoreApi<OnboardingDraft>;

export const EMPTY_ONBOARDING: OnboardingDraft = { values: EMPTY_SHOP_FORM };

export function loadOnboardingStore(storage: KeyValueStorage): Promise<OnboardingStore> {
  return loadPersistedStore({ storage, key: 'onboarding', initialState: EMPTY_ONBOARDING });
}

export function discardOnboarding(store: OnboardingStore, photoFiles: PhotoFiles): void {
  removePhotoFiles(photoFiles, store.getState().values.photos);
  store.setState(EMPTY_ONBOARDING, true);
}

export const OnboardingContext = createContext<OnboardingStore | null>(null);

export function useOnboardingStore(): OnboardingStore {
  const store = useContext(OnboardingContext);
  if (!store) {
    throw new Error('useOnboardingStore was called outside OnboardingContext');
  }
  return store;
}
