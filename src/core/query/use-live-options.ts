import { useIsFocused } from '@react-navigation/native';

export const POLL_INTERVAL_MS = 30_000;

interface LiveOptions {
  readonly subscribed: boolean;
  readonly refetchInterval: number;
}

/** Query options for data that the other party changes: it refreshes while its screen is on top. */
export function useLiveOptions(): LiveOptions {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
