import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useUser } from '../../../core/session/use-user';
import { SignUpFields } from '../components/sign-up-fields';
import { WelcomeCard } from '../components/welcome-card';
import { useCloseOnSignIn } from '../data/use-close-on-sign-in';
import { SIGN_UP_FIELD_NAMES, useSignUp } from '../data/use-sign-up';
import { EMPTY_SIGN_UP, signUpSchema } from '../domain/credentials';

const formSchema = z.object({ account: signUpSchema });

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation('account');
  const isGuest = useUser() === undefined;
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { account: EMPTY_SIGN_UP },
  });
  const mutation = useFormMutation({
    form,
    fieldNames: SIGN_UP_FIELD_NAMES,
    mutationFn: ({ account }) => signUp({ ...account, role }),
  });
  useCloseOnSignIn();

  return (
    <Screen
      header={<StackHeader title={t('signUp.title')} />}
      footer={<SubmitButton label={t('signUp.submit')} mutation={mutation} />}
    >
      <WelcomeCard title={t(`signUp.headings.${role}`)} message={t(`signUp.messages.${role}`)} />
      <Card>
        <FormProvider {...form}>
          <SignUpFields />
        </FormProvider>
      </Card>
      <Button
        compact
        variant="ghost"
        label={t('signUp.hasAccount')}
        onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
      />
      <Button
        compact
        variant="ghost"
        label={t('signUp.privacy')}
        onPress={() => navigation.navigate('Information', { topic: 'privacy' })}
      />
      <DiscardGuard isDirty={form.formState.isDirty && isGuest} />
    </Screen>
  );
}
