import type { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../core/api/api-client';
import { loadPreferencesStore } from '../core/preferences/preferences-store';
import { createQueryClient } from '../core/query/query-client';
import type { Services } from '../core/services';
import { getCredentialHeaders, loadSessionStore } from '../core/session/session-store';
import { DraftStore } from '../features/estimate/store/draft-store';
import type { Platform } from '../platform/platform';

export interface AppState {
  readonly services: Services;
  readonly draftStore: DraftStore;
  readonly queryClient: QueryClient;
}

/** Reads what the phone has stored, and builds the objects that live as long as the app. */
export async function loadAppState(platform: Platform): Promise<AppState> {
  const [sessionStore, preferencesStore, draftStore] = await Promise.all([
    loadSessionStore(platform),
    loadPreferencesStore(platform.storage),
    DraftStore.load(platform),
  ]);
  const api = createApiClient(platform.apiUrl, () => getCredentialHeaders(sessionStore.getState()));
  return {
    services: { platform, api, sessionStore, preferencesStore },
    draftStore,
    queryClient: createQueryClient(),
  };
}
