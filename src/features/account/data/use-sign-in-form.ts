import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation, type FormMutation } from '../../../core/forms/use-form-mutation';
import { useServices } from '../../../core/services';
import { useSession } from '../../../core/session/use-session';
import { signInSchema } from '../domain/credentials';

export interface SignInForm extends FormMutation {
  readonly form: UseFormReturn<Schemas['SignInInput']>;
}

/** The form starts with the email of an expired session, when there is one. */
export function useSignInForm(): SignInForm {
  const { api, sessionManager } = useServices();
  const { expiredUser } = useSession();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: expiredUser?.email ?? '', password: '' },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: async (body) =>
      sessionManager.startSession(await unwrapResponse(api.POST('/auth/sign-in', { body }))),
  });
  return { form, ...mutation };
}
