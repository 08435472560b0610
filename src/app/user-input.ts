import type { StoreApi } from 'zustand';
import type { Preferences, PreferencesStore } from '../core/preferences/preferences-store';
import type { UserInput } from '../core/session/session-manager';
import { loadPersistedStore } from '../core/storage/persisted-store';
import { listLocalPhotos, type Draft } from '../features/estimate/domain/draft';
import type { DraftStore } from '../features/estimate/store/draft-store';
import type {
  MessageDrafts,
  MessageDraftStore,
} from '../features/messages/store/message-draft-store';
import { removePhotoFiles } from '../features/photos/data/photo-files';
import {
  EMPTY_ONBOARDING,
  type OnboardingDraft,
  type OnboardingStore,
} from '../features/shop/store/onboarding-store';
import type { KeyValueStorage, PhotoFiles } from '../platform/platform';

interface InputStores {
  readonly draftStore: DraftStore;
  readonly messageDraftStore: MessageDraftStore;
  readonly onboardingStore: OnboardingStore;
  readonly preferencesStore: PreferencesStore;
}

/** The content of the stores. This shape is stored on the phone. */
interface Snapshot extends Pick<Preferences, 'postcode' | 'policy'> {
  /** Newest first. An estimate waits here while another one is in progress. */
  readonly drafts: readonly Draft[];
  readonly messages?: MessageDrafts;
  readonly onboarding?: OnboardingDraft;
}

interface SuspendedInput extends Snapshot {
  readonly userId?: string;
}

const EMPTY_SNAPSHOT: Snapshot = { drafts: [] };

/** The user's unsent input. No screen reads its suspended part, whose photos stay on the phone. */
export class StoredUserInput implements UserInput {
  private readonly stores: InputStores;
  private readonly suspendedStore: StoreApi<SuspendedInput>;
  private readonly photoFiles: PhotoFiles;

  private constructor(
    stores: InputStores,
    suspendedStore: StoreApi<SuspendedInput>,
    photoFiles: PhotoFiles,
  ) {
    this.stores = stores;
    this.suspendedStore = suspendedStore;
    this.photoFiles = photoFiles;
  }

  static async load(
    stores: InputStores,
    storage: KeyValueStorage,
    photoFiles: PhotoFiles,
  ): Promise<StoredUserInput> {
    const suspendedStore = await loadPersistedStore<SuspendedInput>({
      storage,
      key: 'suspendedInput',
      initialState: EMPTY_SNAPSHOT,
    });
    return new StoredUserInput(stores, suspendedStore, photoFiles);
  }

  isSuspended(): boolean {
    return this.suspendedStore.getState().userId !== undefined;
  }

  suspend(userId: string): void {
    const snapshot = this.readStores();
    const drafts = [...snapshot.drafts, ...this.suspendedStore.getState().drafts];
    this.suspendedStore.setState({ ...snapshot, drafts, userId }, true);
    this.writeStores(EMPTY_SNAPSHOT);
  }

  resume(userId: string): void {
    if (!this.isSuspended()) {
      return;
    }
    const suspended = this.suspendedStore.getState();
    if (suspended.userId !== userId) {
      this.eraseSuspendedInput();
      return;
    }
    // What was entered since the suspension is newer, so it comes first.
    const current = this.readStores();
    const drafts = [...current.drafts, ...suspended.drafts];
    this.writeStores({
      drafts,
      messages: { ...suspended.messages, ...current.messages },
      onboarding: suspended.onboarding ?? current.onboarding,
      postcode: current.postcode ?? suspended.postcode,
      policy: current.policy ?? suspended.policy,
    });
    this.suspendedStore.setState(
      drafts.length > 1 ? { userId, drafts: drafts.slice(1) } : EMPTY_SNAPSHOT,
      true,
    );
  }

  erase(): void {
    this.removePhotos(this.readStores());
    this.writeStores(EMPTY_SNAPSHOT);
    this.eraseSuspendedInput();
  }

  private eraseSuspendedInput(): void {
    this.removePhotos(this.suspendedStore.getState());
    this.suspendedStore.setState(EMPTY_SNAPSHOT, true);
  }

  private readStores(): Snapshot {
    const { draftStore, messageDraftStore, onboardingStore, preferencesStore } = this.stores;
    const draft = draftStore.getDraft();
    const { postcode, policy } = preferencesStore.getState();
    return {
      drafts: draft ? [draft] : [],
      messages: messageDraftStore.getState(),
      onboarding: onboardingStore.getState(),
      postcode,
      policy,
    };
  }

  /** Deletes no photo file. */
  private writeStores({ drafts, messages, onboarding, postcode, policy }: Snapshot): void {
    const { draftStore, messageDraftStore, onboardingStore, preferencesStore } = this.stores;
    draftStore.state.setState({ draft: drafts[0] ?? null });
    messageDraftStore.setState(messages ?? {}, true);
    onboardingStore.setState(onboarding ?? EMPTY_ONBOARDING, true);
    preferencesStore.setState({ postcode, policy });
  }

  private removePhotos({ drafts, messages = {}, onboarding }: Snapshot): void {
    removePhotoFiles(this.photoFiles, [
      ...drafts.flatMap(listLocalPhotos),
      ...Object.values(messages).flatMap((message) => message?.photos ?? []),
      ...(onboarding?.values.photos ?? []),
    ]);
  }
}
