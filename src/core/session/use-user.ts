import { useStore } from 'zustand';
import type { Schemas } from '../api/types';
import { useServices } from '../services';

/** Returns the signed-in user, or undefined for a guest. */
export function useUser(): Schemas['User'] | undefined {
  return useStore(useServices().sessionStore, (session) => session.account?.user);
}
