import { createStore, type StoreApi } from 'zustand';
import type { Platform } from '../../platform/platform';
import type { Schemas } from '../api/types';

const DEVICE_ID_KEY = 'deviceId';

export interface Session {
  /** A guest's only credential. */
  readonly deviceId: string;
  /** Absent for a guest. */
  readonly account?: Schemas['Session'];
}

export type SessionStore = StoreApi<Session>;

export async function loadSessionStore(platform: Platform): Promise<SessionStore> {
  const storedDeviceId = await platform.keystore.getItem(DEVICE_ID_KEY);
  const deviceId = storedDeviceId ?? platform.createUuid();
  if (storedDeviceId === null) {
    await platform.keystore.setItem(DEVICE_ID_KEY, deviceId);
  }
  return createStore<Session>(() => ({ deviceId }));
}

export function getCredentialHeaders(session: Session): Record<string, string> {
  return {
    'X-Device-Id': session.deviceId,
    ...(session.account && { Authorization: `Bearer ${session.account.token}` }),
  };
}
