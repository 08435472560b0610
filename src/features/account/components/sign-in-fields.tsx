import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { useSession } from '../../../core/session/use-session';
import type { SignInForm } from '../data/use-sign-in-form';
import { EmailField } from './contact-fields';
import { createNextKeyProps } from './field-props';
import { PasswordField } from './password-field';

export function SignInFields({ form, submit }: SignInForm): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const navigation = useNavigation();
  const { expiredUser } = useSession();
  return (
    <>
      {expiredUser && <Notice tone="warning" message={t('errors:codes.unauthenticated')} />}
      <EmailField
        control={form.control}
        name="email"
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        purpose="current"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        compact
        variant="ghost"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
    </>
  );
}
