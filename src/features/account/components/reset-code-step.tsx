import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { StackHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { ErrorNotice, Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { unwrapResponse } from '../../../core/api/api-client';
import { useIdempotentCall } from '../../../core/api/use-idempotent-call';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { convertToFieldError } from '../data/convert-to-field-error';
import { useRequestResetCode } from '../data/use-request-reset-code';
import { newPasswordSchema, resetCodeSchema } from '../domain/credentials';
import { FormIntroduction } from './form-introduction';
import { PasswordField } from './password-field';

const formSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });

interface ResetCodeStepProps {
  readonly email: string;
  readonly onChangeEmail: () => void;
}

export function ResetCodeStep({ email, onChangeEmail }: ResetCodeStepProps): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const { api, sessionManager } = useServices();
  const isOnline = useIsOnline();
  const callIdempotently = useIdempotentCall();
  const resend = useMutation({ mutationFn: useRequestResetCode() });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', password: '' },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: async (values) => {
      const account = await callIdempotently((header) =>
        unwrapResponse(
          api.POST('/auth/password-reset/confirm', {
            params: { header },
            body: { email, ...values },
          }),
        ),
      ).catch(convertToFieldError('reset_code_invalid', { field: 'code', code: 'invalid' }));
      await sessionManager.startSession(account);
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('passwordReset.title')} step={{ current: 2, total: 2 }} />}
      footer={<SubmitButton label={t('passwordReset.submit')} mutation={mutation} />}
    >
      <FormIntroduction
        leading={<IconTile icon={MailCheck} />}
        title={t('passwordReset.codeHeading')}
        message={t('passwordReset.codeMessage', { email })}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="code"
          label={t('passwordReset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          errorMessages={{ invalid: t('errors:codes.reset_code_invalid') }}
        />
        <PasswordField
          control={form.control}
          name="password"
          purpose="new"
          label={t('fields.newPassword')}
          returnKeyType="go"
          onSubmitEditing={mutation.submit}
        />
      </Card>
      {resend.isSuccess && <Notice tone="success" message={t('passwordReset.resent')} />}
      <ErrorNotice error={resend.error} />
      <Button
        compact
        variant="ghost"
        label={t('passwordReset.resend')}
        disabled={!isOnline}
        loading={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
      <Button
        compact
        variant="ghost"
        label={t('passwordReset.changeEmail')}
        onPress={onChangeEmail}
      />
    </Screen>
  );
}
