import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { ErrorNotice, Notice } from '../../../components/notice';
import { unwrapResponse } from '../../../core/api/api-client';
import { emailSchema } from '../../../core/forms/email';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { storeCase } from '../data/case-queries';
import type { CaseProps } from './case-props';

const formSchema = z.object({ email: emailSchema });

/** Takes the address at which a guest is told of the repairer's reply. */
export function NotificationEmailCard({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation(['cases', 'common', 'account']);
  const { api } = useServices();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const savedEmail = repairCase.notificationEmail;
  const [isChanging, setIsChanging] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: savedEmail ?? '' },
  });
  const { submit, isPending, error } = useFormMutation({
    form,
    mutationFn: ({ email }) =>
      unwrapResponse(
        api.PUT('/requests/{requestId}/notification-email', {
          params: { path: { requestId: repairCase.request.id } },
          body: { email, language },
        }),
      ),
    onSuccess: (updatedCase) => {
      storeCase(queryClient, updatedCase);
      setIsChanging(false);
    },
  });

  if (savedEmail && !isChanging) {
    return (
      <Notice tone="success" message={t('guest.emailSaved', { email: savedEmail })}>
        <Button
          compact
          variant="secondary"
          label={t('common:actions.change')}
          onPress={() => setIsChanging(true)}
        />
      </Notice>
    );
  }
  return (
    <Card label={t('guest.emailTitle')}>
      <AppText variant="heading" role="heading">
        {t('guest.emailTitle')}
      </AppText>
      <FormTextField
        control={form.control}
        name="email"
        label={t('guest.emailLabel')}
        hint={t('guest.emailHint')}
        errorMessages={{ invalid: t('account:fields.emailInvalid') }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button
        compact
        label={t('guest.emailSubmit')}
        disabled={!isOnline}
        loading={isPending}
        onPress={submit}
      />
    </Card>
  );
}
