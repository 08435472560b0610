import { zodResolver } from '@hookform/resolvers/zod';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eraser from 'lucide-react-native/icons/eraser';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { Column, Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { unwrapResponse } from '../../../core/api/api-client';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useServices } from '../../../core/services';
import { useUser } from '../../../core/session/use-user';
import { colors, sizes } from '../../../theme/tokens';
import { FormIntroduction } from '../components/form-introduction';
import { PasswordField } from '../components/password-field';
import { currentPasswordSchema } from '../domain/credentials';

const formSchema = z.object({ password: currentPasswordSchema });

const CASE_CONSEQUENCES = [
  { name: 'cases', Icon: CalendarX },
  { name: 'data', Icon: Eraser },
  { name: 'statistics', Icon: ChartColumn },
] as const;

const CONSEQUENCES_BY_ROLE = {
  driver: CASE_CONSEQUENCES,
  repairer: [...CASE_CONSEQUENCES, { name: 'shop', Icon: Store }],
  curator: [{ name: 'curation', Icon: Eraser }],
} as const;

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { api, sessionManager } = useServices();
  const role = useUser()?.role ?? 'driver';
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const mutation = useFormMutation({
    form,
    mutationFn: async (body) => {
      await unwrapResponse(api.POST('/me/deletion', { body }));
      await sessionManager.resetIdentity('account_deleted');
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('deletion.title')} />}
      footer={<SubmitButton variant="danger" label={t('deletion.submit')} mutation={mutation} />}
    >
      <FormIntroduction
        leading={<IconTile icon={TriangleAlert} tone="danger" />}
        title={t('deletion.heading')}
        message={t('deletion.message')}
      />
      <Card>
        {CONSEQUENCES_BY_ROLE[role].map(({ name, Icon }) => (
          <Row key={name} gap="md" align="flex-start">
            <Icon size={sizes.icon} color={colors.textSecondary} />
            <Column fill>
              <AppText>{t(`deletion.consequences.${name}`)}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <Card>
        <AppText>{t('deletion.passwordMessage')}</AppText>
        <PasswordField
          control={form.control}
          name="password"
          purpose="current"
          returnKeyType="done"
        />
      </Card>
    </Screen>
  );
}
