import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { ValueRow } from '../../../components/value-row';
import { useFormatter } from '../../../core/format/use-formatter';
import { getCancellationDeadline } from '../domain/slots';

interface SlotSummaryProps {
  readonly slotStart: string;
  /** More rows, under the dates. */
  readonly children?: ReactNode;
}

export function SlotSummary({ slotStart, children }: SlotSummaryProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatter();
  return (
    <Card label={t('summary.label')}>
      <ValueRow label={t('summary.dropOff')} value={formatDateTime(slotStart)} />
      <ValueRow
        label={t('summary.cancellation')}
        value={formatDateTime(getCancellationDeadline(slotStart))}
      />
      {children}
    </Card>
  );
}
