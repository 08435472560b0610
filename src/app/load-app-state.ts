import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { createApiClient } from '../core/api/api-client';
import { loadPreferencesStore } from '../core/preferences/preferences-store';
import {
  createQueryClient,
  createQueryPersister,
  eraseQueryCache,
} from '../core/query/query-client';
import type { Services } from '../core/services';
import { SessionManager, type ServerData } from '../core/session/session-manager';
import { createSessionMiddleware } from '../core/session/session-middleware';
import { getCredentialHeaders, loadSessionStore } from '../core/session/session-store';
import { monitorWrites } from '../core/storage/monitored-storage';
import { DraftStore } from '../features/estimate/store/draft-store';
import {
  loadMessageDraftStore,
  type MessageDraftStore,
} from '../features/messages/store/message-draft-store';
import { loadOnboardingStore, type OnboardingStore } from '../features/shop/store/onboarding-store';
import type { Platform } from '../platform/platform';
import { StoredUserInput } from './user-input';

export interface AppState {
  readonly services: Services;
  readonly draftStore: DraftStore;
  readonly messageDraftStore: MessageDraftStore;
  readonly onboardingStore: OnboardingStore;
  readonly queryClient: QueryClient;
  readonly queryPersister: Persister;
}

/** Reads what the phone has stored, and builds the objects that live as long as the app. */
export async function loadAppState(platform: Platform): Promise<AppState> {
  const { storage, unsavedKeysStore } = monitorWrites(platform.storage);
  const [sessionStore, preferencesStore, messageDraftStore, draftStore, onboardingStore] =
    await Promise.all([
      loadSessionStore(platform),
      loadPreferencesStore(storage),
      loadMessageDraftStore(storage),
      DraftStore.load(platform, storage),
      loadOnboardingStore(storage),
    ]);
  platform.fileSharing.removeFiles().catch(console.warn);
  const queryClient = createQueryClient();
  const queryPersister = createQueryPersister(platform.storage);

  const serverData: ServerData = {
    refresh() {
      void queryClient.invalidateQueries();
    },
    async erase() {
      await Promise.all([
        eraseQueryCache(queryClient, queryPersister),
        platform.reminders.cancelAll(),
        platform.fileSharing.removeFiles(),
      ]);
      // This comes after `removeFiles`, whose directory is in the same cache.
      await platform.photoFiles.clearCache();
    },
  };
  const userInput = await StoredUserInput.load(
    { draftStore, messageDraftStore, onboardingStore, preferencesStore },
    storage,
    platform.photoFiles,
  );
  const sessionManager = new SessionManager(platform, sessionStore, { serverData, userInput });
  sessionManager.reconcileUserInput();

  const api = createApiClient(platform.apiUrl, () => getCredentialHeaders(sessionStore.getState()));
  api.use(createSessionMiddleware(sessionStore, sessionManager));

  return {
    services: {
      unsavedKeysStore,
      platform,
      api,
      sessionStore,
      sessionManager,
      preferencesStore,
    },
    draftStore,
    messageDraftStore,
    onboardingStore,
    queryClient,
    queryPersister,
  };
}
