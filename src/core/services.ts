import { createContext, useContext } from 'react';
import type { Platform } from '../platform/platform';
import type { ApiClient } from './api/api-client';
import type { PreferencesStore } from './preferences/preferences-store';
import type { SessionManager } from './session/session-manager';
import type { SessionStore } from './session/session-store';
import type { UnsavedKeysStore } from './storage/monitored-storage';

export interface Services {
  readonly platform: Platform;
  readonly api: ApiClient;
  readonly sessionStore: SessionStore;
  readonly sessionManager: SessionManager;
  readonly preferencesStore: PreferencesStore;
  readonly unsavedKeysStore: UnsavedKeysStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
