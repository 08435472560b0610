import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { createPersistOptions } from '../core/query/query-client';
import { useQueryLifecycle } from '../core/query/use-query-lifecycle';
import { ServicesContext } from '../core/services';
import { DraftContext } from '../features/estimate/store/draft-context';
import type { Platform } from '../platform/platform';
import { loadAppState, type AppState } from './load-app-state';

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
  const [persistOptions] = useState(() => createPersistOptions(platform.storage));
  useQueryLifecycle(platform.network);

  useEffect(() => {
    loadAppState(platform).then(setState, showBoundary);
  }, [platform, showBoundary]);

  if (!state) {
    return null;
  }
  return (
    <ServicesContext value={state.services}>
      <DraftContext value={state.draftStore}>
        <PersistQueryClientProvider client={state.queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </DraftContext>
    </ServicesContext>
  );
}
