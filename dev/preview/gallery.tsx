// The entry point of `npm run screenshots`: it opens any route on a phone with given stored data.
import {
  CommonActions,
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { AppProviders } from '../../src/app/app';
import { RootStack } from '../../src/app/navigation/root-navigator';
import type { Language } from '../../src/core/i18n/language';
import { useServices } from '../../src/core/services';
import { saveSession, type Session } from '../../src/core/session/session-store';
import { useUser } from '../../src/core/session/use-user';
import { FakeNetwork } from '../testing/fake-network';
import { MemoryStorage } from '../testing/memory-storage';
import { loadFonts } from './fonts';
import { browserPlatform } from './platform/browser-platform';

export interface LaunchOptions {
  readonly route: { readonly name: string; readonly params?: object };
  readonly session: Session;
  /** The state of the app's persisted stores, by storage key. */
  readonly stores: Record<string, object>;
  readonly isOnline: boolean;
}

interface RunningApp {
  setLanguage(language: Language): void;
  setParams(params?: object): void;
  setOnline(isOnline: boolean): void;
  countPendingCalls(): number;
  /** Lists the routes of the stack, and those of its tabs while they are open. */
  listRouteNames(): string[];
}

declare global {
  interface Window {
    /** Replaces the running app, without loading the page again. */
    launchApp(options: LaunchOptions): Promise<void>;
    runningApp: RunningApp;
  }
}

interface GalleryProps {
  readonly route: LaunchOptions['route'];
  readonly network: FakeNetwork;
  readonly onReady: () => void;
}

const navigationRef = createNavigationContainerRef();

function Gallery({ route, network, onReady }: GalleryProps): ReactElement {
  const { preferencesStore } = useServices();
  const queryClient = useQueryClient();
  const role = useUser()?.role ?? 'driver';

  useEffect(() => {
    window.runningApp = {
      setLanguage: (language) => preferencesStore.setState({ language }),
      setParams: (params) => params && navigationRef.dispatch(CommonActions.setParams(params)),
      setOnline: (isOnline) => network.setOnline(isOnline),
      countPendingCalls: () => queryClient.isFetching() + queryClient.isMutating(),
      listRouteNames() {
        const state = navigationRef.getRootState();
        return [state, state?.routes[0]?.state].flatMap((navigator) => navigator?.routeNames ?? []);
      },
    };
  }, [network, preferencesStore, queryClient]);

  return (
    <NavigationContainer ref={navigationRef} initialState={{ routes: [route] }} onReady={onReady}>
      <RootStack role={role} />
    </NavigationContainer>
  );
}

const root = createRoot(document.getElementById('root') ?? document.body);
const fontsLoaded = loadFonts();

window.launchApp = async ({ route, session, stores, isOnline }) => {
  const network = new FakeNetwork();
  const storage = new MemoryStorage();
  const platform = { ...browserPlatform, network, storage, keystore: new MemoryStorage() };
  network.setOnline(isOnline);
  for (const [key, state] of Object.entries(stores)) {
    await storage.setItem(key, JSON.stringify({ state, version: 1 }));
  }
  await Promise.all([saveSession(platform, session), fontsLoaded]);
  await new Promise<void>((resolve) =>
    root.render(
      <AppProviders key={crypto.randomUUID()} platform={platform}>
        <Gallery route={route} network={network} onReady={resolve} />
      </AppProviders>,
    ),
  );
};
