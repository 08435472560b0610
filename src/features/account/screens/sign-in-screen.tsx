import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import type { ScreenProps } from '../../../core/navigation/routes';
import { SignInFields } from '../components/sign-in-fields';
import { WelcomeCard } from '../components/welcome-card';
import { useCloseOnSignIn } from '../data/use-close-on-sign-in';
import { useSignInForm } from '../data/use-sign-in-form';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const signIn = useSignInForm();
  useCloseOnSignIn();

  return (
    <Screen
      header={<StackHeader title={t('signIn.title')} />}
      footer={<SubmitButton label={t('signIn.title')} mutation={signIn} />}
    >
      <WelcomeCard title={t('signIn.heading')} message={t('signIn.message')} />
      <Card>
        <SignInFields {...signIn} />
      </Card>
      <AppText variant="secondary" align="center">
        {t('signIn.noAccount')}
      </AppText>
      <Button
        variant="secondary"
        label={t('signUp.title')}
        onPress={() => navigation.navigate('SignUp', { role: 'driver' }, { pop: true })}
      />
    </Screen>
  );
}
