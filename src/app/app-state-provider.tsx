import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useLanguageSync } from '../core/preferences/use-language-sync';
import { createPersistOptions } from '../core/query/query-client';
import { useQueryLifecycle } from '../core/query/use-query-lifecycle';
import { ServicesContext } from '../core/services';
import { DraftContext } from '../features/estimate/store/draft-context';
import { MessageDraftContext } from '../features/messages/store/message-draft-store';
import { OnboardingContext } from '../features/shop/store/onboarding-store';
import type { Platform } from '../platform/platform';
import { loadAppState, type AppState } from './load-app-state';

interface LoadedStateProviderProps {
  readonly state: AppState;
  readonly children: ReactNode;
}

function LoadedStateProvider({ state, children }: LoadedStateProviderProps): ReactElement {
  const deviceId = useStore(state.services.sessionStore, (session) => session.deviceId);
  useLanguageSync(state.services);
  return (
    <ServicesContext value={state.services}>
      <DraftContext value={state.draftStore}>
        <OnboardingContext value={state.onboardingStore}>
          <MessageDraftContext value={state.messageDraftStore}>
            {/* Sign-out replaces `deviceId`, so no screen keeps the state of the previous user. */}
            <PersistQueryClientProvider
              key={deviceId}
              client={state.queryClient}
              persistOptions={createPersistOptions(state.queryPersister, deviceId)}
            >
              {children}
            </PersistQueryClientProvider>
          </MessageDraftContext>
        </OnboardingContext>
      </DraftContext>
    </ServicesContext>
  );
}

interface AppStateProviderProps {
  readonly platform: Platform;
  readonly children: ReactNode;
}

/** Renders its children once the phone's stored state is loaded. */
export function AppStateProvider({
  platform,
  children,
}: AppStateProviderProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<AppState>();
  useQueryLifecycle(platform.network);

  useEffect(() => {
    loadAppState(platform).then(setState, showBoundary);
  }, [platform, showBoundary]);

  return state ? <LoadedStateProvider state={state}>{children}</LoadedStateProvider> : null;
}
