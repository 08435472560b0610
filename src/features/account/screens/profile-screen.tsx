import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { StackHeader } from '../../../components/header';
import { Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { unwrapResponse } from '../../../core/api/api-client';
import { formatPhone } from '../../../core/forms/phone';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useServices } from '../../../core/services';
import { useUser } from '../../../core/session/use-user';
import { sizes } from '../../../theme/tokens';
import { NameField, PhoneField } from '../components/contact-fields';
import { createNextKeyProps } from '../components/field-props';
import { profileSchema } from '../domain/credentials';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { api, sessionManager } = useServices();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: user?.name ?? '', phone: formatPhone(user?.phone ?? '') },
  });
  const [isSaved, setIsSaved] = useState(false);
  const mutation = useFormMutation({
    form,
    mutationFn: async (body) =>
      sessionManager.storeUser(await unwrapResponse(api.PATCH('/me', { body }))),
    onSuccess: () => {
      form.reset(form.getValues());
      setIsSaved(true);
    },
  });
  const { isDirty } = form.formState;

  return (
    <Screen
      header={<StackHeader title={t('profile.title')} />}
      footer={
        <SubmitButton label={t('common:actions.save')} disabled={!isDirty} mutation={mutation} />
      }
    >
      {isSaved && !isDirty && <Notice tone="success" message={t('profile.saved')} />}
      <Card>
        <Row gap="md">
          <Avatar name={user?.name ?? ''} size={sizes.button} />
          <Column gap="none" fill>
            <AppText variant="secondary">{t('profile.emailLabel')}</AppText>
            <AppText variant="bodyStrong">{user?.email}</AppText>
          </Column>
        </Row>
      </Card>
      <Card>
        <NameField
          control={form.control}
          name="name"
          {...createNextKeyProps(() => form.setFocus('phone'))}
        />
        <PhoneField control={form.control} name="phone" returnKeyType="done" />
      </Card>
      {user?.role === 'driver' && <AppText variant="secondary">{t('profile.message')}</AppText>}
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
