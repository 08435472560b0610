import { createStore, type StoreApi } from 'zustand';
import type { Platform } from '../../platform/platform';
import type { Schemas } from '../api/types';

const SESSION_KEY = 'session';
// The iOS keychain outlives the app. The storage does not, so this key tells a reinstall apart.
const INSTALLATION_KEY = 'installed';

export type EndReason = 'expired' | 'signed_out' | 'account_deleted' | 'requests_removed';

export interface Session {
  /** A guest's only credential. */
  readonly deviceId: string;
  /** Absent for a guest. */
  readonly account?: Schemas['Session'];
  /** The requests of `deviceId` have yet to be moved to the account. */
  readonly isAttachPending?: boolean;
  /** The user whose token the server refused. `email` is not stored, so a later launch hides it. */
  readonly expiredUser?: { readonly id: string; readonly email?: string };
  /** Why the previous session ended. It is not stored, so it lasts until the app closes. */
  readonly endReason?: EndReason;
}

export type SessionStore = StoreApi<Session>;

export async function saveSession(platform: Platform, session: Session): Promise<void> {
  const expiredUser = session.expiredUser && { id: session.expiredUser.id };
  const storedSession: Session = { ...session, expiredUser, endReason: undefined };
  await platform.keystore.setItem(SESSION_KEY, JSON.stringify(storedSession));
  await platform.storage.setItem(INSTALLATION_KEY, 'true');
}

async function loadSession(platform: Platform): Promise<Session> {
  const isInstalled = (await platform.storage.getItem(INSTALLATION_KEY)) !== null;
  const storedSession = isInstalled ? await platform.keystore.getItem(SESSION_KEY) : null;
  if (storedSession !== null) {
    return JSON.parse(storedSession) as Session;
  }
  const session = { deviceId: platform.createUuid() };
  await saveSession(platform, session);
  return session;
}

export async function loadSessionStore(platform: Platform): Promise<SessionStore> {
  const session = await loadSession(platform);
  return createStore<Session>(() => session);
}

export function getCredentialHeaders(session: Session): Record<string, string> {
  return {
    'X-Device-Id': session.deviceId,
    ...(session.account && { Authorization: `Bearer ${session.account.token}` }),
  };
}
