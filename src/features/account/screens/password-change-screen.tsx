import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { unwrapResponse } from '../../../core/api/api-client';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services';
import { createNextKeyProps } from '../components/field-props';
import { FormIntroduction } from '../components/form-introduction';
import { PasswordField } from '../components/password-field';
import { currentPasswordSchema, newPasswordSchema } from '../domain/credentials';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { api } = useServices();
  const [isChanged, setIsChanged] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: (body) => unwrapResponse(api.PUT('/me/password', { body })),
    onSuccess: () => setIsChanged(true),
  });
  const header = <StackHeader title={t('passwordChange.title')} />;

  if (isChanged) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:actions.close')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={KeyRound}
          tone="success"
          title={t('passwordChange.doneTitle')}
          message={t('passwordChange.doneMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<SubmitButton label={t('common:actions.save')} mutation={mutation} />}
    >
      <FormIntroduction
        leading={<IconTile icon={KeyRound} />}
        title={t('passwordChange.heading')}
        message={t('passwordChange.message')}
      />
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          purpose="current"
          label={t('fields.currentPassword')}
          {...createNextKeyProps(() => form.setFocus('newPassword'))}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          purpose="new"
          label={t('fields.newPassword')}
          returnKeyType="go"
          onSubmitEditing={mutation.submit}
        />
      </Card>
    </Screen>
  );
}
