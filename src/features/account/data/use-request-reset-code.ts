import { unwrapResponse } from '../../../core/api/api-client';
import { useServices } from '../../../core/services';

/** Returns a function that has a password reset code sent to an address. */
export function useRequestResetCode(): (email: string) => Promise<void> {
  const { api } = useServices();
  return async (email) => {
    await unwrapResponse(api.POST('/auth/password-reset', { body: { email } }));
  };
}
