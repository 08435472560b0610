import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useIdempotentCall } from '../../../core/api/use-idempotent-call';
import { useLanguage } from '../../../core/i18n/use-language';
import { useServices } from '../../../core/services';
import { convertToFieldError } from './convert-to-field-error';

/** The names that `SignUpFields` gives to the API's fields. */
export const SIGN_UP_FIELD_NAMES = {
  name: 'account.name',
  phone: 'account.phone',
  email: 'account.email',
  password: 'account.password',
} as const;

/** Returns a function that creates an account and starts its session. */
export function useSignUp(): (input: Omit<Schemas['SignUpInput'], 'language'>) => Promise<void> {
  const { api, sessionManager } = useServices();
  const language = useLanguage();
  const callIdempotently = useIdempotentCall();
  return async (input) => {
    const account = await callIdempotently((header) =>
      unwrapResponse(
        api.POST('/auth/sign-up', { params: { header }, body: { ...input, language } }),
      ),
    ).catch(convertToFieldError('email_in_use', { field: 'email', code: 'duplicate' }));
    await sessionManager.startSession(account);
  };
}
