import { useMutation } from '@tanstack/react-query';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import { unwrapResponse } from '../../../core/api/api-client';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { colors, sizes, spacing } from '../../../theme/tokens';

/** The driver's consent to training the model on its damage photos. */
export function TrainingRow({ isAllowed }: { readonly isAllowed: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const { api, sessionManager } = useServices();
  const isOnline = useIsOnline();
  const consent = useMutation({
    mutationFn: async (allowsTraining: boolean) =>
      sessionManager.storeUser(
        await unwrapResponse(api.PATCH('/me', { body: { allowsTraining } })),
      ),
  });

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md" style={styles.header}>
        <ScanSearch size={sizes.icon} color={colors.primary} />
        <Column fill aria-hidden>
          <AppText variant="bodyStrong">{t('training.title')}</AppText>
        </Column>
        <Switch
          aria-label={t('training.title')}
          value={consent.isPending ? consent.variables : isAllowed}
          disabled={!isOnline || consent.isPending}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.borderStrong}
          onValueChange={(value) => consent.mutate(value)}
        />
      </Row>
      <AppText variant="secondary">{t('training.message')}</AppText>
      <ErrorNotice error={consent.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, paddingTop: spacing.sm },
  header: { minHeight: sizes.touchTarget },
});
