import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { Section } from '../../../components/section';
import { ValueRow } from '../../../components/value-row';
import { useFormatter } from '../../../core/format/use-formatter';
import type { CaseProps } from './case-props';

/** Renders nothing unless the booking's status is `booked` or `done`. */
export function BookingCard({ repairCase }: CaseProps): ReactElement | null {
  const { t } = useTranslation('cases');
  const { formatDate, formatDateTime } = useFormatter();
  const { booking, shopContact, actions } = repairCase;
  if (booking?.status !== 'booked' && booking?.status !== 'done') {
    return null;
  }
  const { vehicle } = booking;
  return (
    <Section title={t('booking.title')}>
      <Card label={t('booking.title')}>
        <Column gap="sm">
          <ValueRow label={t('booking.dropOff')} value={formatDateTime(booking.slotStart)} />
          {booking.status === 'booked' && (
            <ValueRow label={t('booking.ready')} value={formatDate(booking.expectedReadyDate)} />
          )}
          {actions.includes('cancel') && (
            <ValueRow
              label={t('booking.changeDeadline')}
              value={formatDateTime(booking.changeDeadline)}
            />
          )}
          {shopContact && (
            <ValueRow
              label={t('booking.address')}
              value={`${shopContact.address}\n${shopContact.postcode} ${shopContact.city}`}
            />
          )}
          {vehicle && (
            <ValueRow
              label={t('booking.vehicle')}
              value={`${vehicle.make} ${vehicle.model}\n${vehicle.plate}`}
            />
          )}
        </Column>
      </Card>
    </Section>
  );
}
