import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../core/navigation/routes';
import { ResetCodeStep } from '../components/reset-code-step';
import { ResetEmailStep } from '../components/reset-email-step';
import { useCloseOnSignIn } from '../data/use-close-on-sign-in';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ ...route.params, isCodeSent: false });
  useCloseOnSignIn();

  return isCodeSent ? (
    <ResetCodeStep email={email} onChangeEmail={() => setState({ email, isCodeSent: false })} />
  ) : (
    <ResetEmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setState({ email: recipient, isCodeSent: true })}
    />
  );
}
