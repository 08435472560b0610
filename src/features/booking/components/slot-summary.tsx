import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { ValueRow } from '../../../components/value-row';
import { useFormatter } from '../../../core/format/use-formatter';
import { isAfterDeadline } from '../../estimate/domain/details';
import { getCancellationDeadline } from '../domain/slots';

interface SlotSummaryProps {
  readonly slotStart: string;
  readonly readyDate: string | undefined;
  readonly deadline: string | undefined;
  /** More rows, under the dates. */
  readonly children?: ReactNode;
}

export function SlotSummary({
  slotStart,
  readyDate,
  deadline,
  children,
}: SlotSummaryProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDate, formatDateTime } = useFormatter();
  return (
    <Card label={t('summary.label')}>
      <ValueRow label={t('summary.dropOff')} value={formatDateTime(slotStart)} />
      {readyDate && <ValueRow label={t('summary.ready')} value={formatDate(readyDate)} />}
      {isAfterDeadline(readyDate, deadline) && (
        <Badge tone="warning" icon={ClockAlert} label={t('deadline.late')} />
      )}
      <ValueRow
        label={t('summary.cancellation')}
        value={formatDateTime(getCancellationDeadline(slotStart))}
      />
      {children}
    </Card>
  );
}
