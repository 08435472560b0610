import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { emailSchema } from '../../../core/forms/email';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useRequestResetCode } from '../data/use-request-reset-code';
import { EmailField } from './contact-fields';
import { FormIntroduction } from './form-introduction';

const formSchema = z.object({ email: emailSchema });

interface ResetEmailStepProps {
  readonly initialEmail: string;
  readonly onCodeSent: (email: string) => void;
}

export function ResetEmailStep({ initialEmail, onCodeSent }: ResetEmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const requestResetCode = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: ({ email }) => requestResetCode(email).then(() => email),
    onSuccess: onCodeSent,
  });

  return (
    <Screen
      header={<StackHeader title={t('passwordReset.title')} step={{ current: 1, total: 2 }} />}
      footer={<SubmitButton label={t('passwordReset.send')} mutation={mutation} />}
    >
      <FormIntroduction
        leading={<IconTile icon={Mail} />}
        title={t('passwordReset.emailHeading')}
        message={t('passwordReset.emailMessage')}
      />
      <Card>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={mutation.submit}
        />
      </Card>
    </Screen>
  );
}
