import { useStore } from 'zustand';
import { useServices } from '../services';
import type { Session } from './session-store';

export function useSession(): Session {
  return useStore(useServices().sessionStore);
}
