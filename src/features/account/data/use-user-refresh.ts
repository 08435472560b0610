import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import { useServices } from '../../../core/services';
import { useUser } from '../../../core/session/use-user';

/** Stores the server's profile whenever the screen is shown, because another phone can change it. */
export function useUserRefresh(): void {
  const { api, sessionStore, sessionManager } = useServices();
  const isSignedIn = useUser() !== undefined;
  useQuery({
    queryKey: ['user'],
    queryFn: async () => {
      if (sessionStore.getState().account) {
        await sessionManager.storeUser(await unwrapResponse(api.GET('/me')));
      }
      // The profile belongs in the keystore, so the query cache gets no copy.
      return null;
    },
    enabled: useIsFocused() && isSignedIn,
  });
}
