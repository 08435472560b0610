import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { useCloseRequest } from '../data/case-mutations';
import { ConfirmedActionButton } from './confirmed-action-button';

const OUTCOMES = ['completed', 'cancelled'] as const;

/** Lets the driver record the outcome that the repairer left open. */
export function ClosureCard({ requestId }: { readonly requestId: string }): ReactElement {
  const { t } = useTranslation('cases');
  const closure = useCloseRequest(requestId);
  return (
    <Card highlighted label={t('close.title')}>
      <Column gap="none">
        <AppText variant="heading" role="heading">
          {t('close.title')}
        </AppText>
        <AppText variant="secondary">{t('close.message')}</AppText>
      </Column>
      {OUTCOMES.map((outcome) => (
        <ConfirmedActionButton
          key={outcome}
          variant={outcome === 'completed' ? 'primary' : 'secondary'}
          texts={{
            action: t(`close.${outcome}.action`),
            title: t('close.confirmTitle'),
            message: t(`close.${outcome}.message`),
            confirm: t('close.confirm'),
          }}
          mutation={closure}
          input={{ outcome }}
        />
      ))}
    </Card>
  );
}
