import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../../platform/platform';

/** Pauses queries while offline, and refreshes them on reconnection and on return to the foreground. */
export function useQueryLifecycle(network: NetworkStatus): void {
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
