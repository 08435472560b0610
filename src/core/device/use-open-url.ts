import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

interface UrlOpener {
  readonly openUrl: (url: string) => void;
  /** No app on the phone took the latest URL. */
  readonly hasFailed: boolean;
}

export function useOpenUrl(): UrlOpener {
  const { mutate, isError } = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  return { openUrl: mutate, hasFailed: isError };
}
