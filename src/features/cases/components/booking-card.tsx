import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { IconLine } from '../../../components/icon-line';
import { Divider } from '../../../components/layout';
import { Section } from '../../../components/section';
import { BookingDates } from './booking-dates';
import type { CaseProps } from './case-props';

/** Renders nothing unless the booking's status is `booked` or `done`. */
export function BookingCard({ repairCase }: CaseProps): ReactElement | null {
  const { t } = useTranslation('cases');

  const { booking, shopContact, actions } = repairCase;
  if (booking?.status !== 'booked' && booking?.status !== 'done') {
    return null;
  }
  const { vehicle } = booking;
  return (
    <Section title={t('booking.title')}>
      <Card label={t('booking.title')}>
        <BookingDates
          slotStart={booking.slotStart}
          readyDate={booking.status === 'booked' ? booking.expectedReadyDate : undefined}
          cancellationDeadline={actions.includes('cancel') ? booking.changeDeadline : undefined}
        />
        <Divider />
        {shopContact && (
          <IconLine
            icon={MapPin}
            title={shopContact.address}
            description={`${shopContact.postcode} ${shopContact.city}`}
          />
        )}
        {vehicle && (
          <IconLine
            icon={CarFront}
            title={`${vehicle.make} ${vehicle.model}`}
            description={vehicle.plate}
          />
        )}
      </Card>
    </Section>
  );
}
