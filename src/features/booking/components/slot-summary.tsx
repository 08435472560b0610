import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { BookingDates } from '../../cases/components/booking-dates';
import { isAfterDeadline } from '../../estimate/domain/details';
import { getCancellationDeadline } from '../domain/slots';

interface SlotSummaryProps {
  readonly slotStart: string;
  readonly readyDate: string | undefined;
  readonly deadline: string | undefined;
  /** Shown above the dates. */
  readonly header?: ReactNode;
  /** Shown under the dates. */
  readonly children?: ReactNode;
}

export function SlotSummary({
  slotStart,
  readyDate,
  deadline,
  header,
  children,
}: SlotSummaryProps): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Card label={t('summary')}>
      {header}
      <BookingDates
        slotStart={slotStart}
        readyDate={readyDate}
        cancellationDeadline={getCancellationDeadline(slotStart)}
      />
      {isAfterDeadline(readyDate, deadline) && (
        <Badge tone="warning" icon={ClockAlert} label={t('deadline.late')} />
      )}
      {children}
    </Card>
  );
}
