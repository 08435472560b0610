import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { formatPhone } from '../../../core/forms/phone';
import { ContactButtons } from '../../account/components/contact-buttons';
import { NumberPlate } from '../../account/components/number-plate';
import { formatVehicleName } from '../../account/domain/vehicle';

interface CustomerContactProps {
  readonly customer: Schemas['Customer'];
  readonly reference: string;
}

function CustomerContact({ customer, reference }: CustomerContactProps): ReactElement {
  const { t } = useTranslation('shopCases');
  return (
    <>
      <Row gap="md">
        <Avatar name={customer.name} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{customer.name}</AppText>
          <AppText variant="secondary" selectable>
            {formatPhone(customer.phone)}
          </AppText>
          <AppText variant="secondary" selectable>
            {customer.email}
          </AppText>
        </Column>
      </Row>
      <ContactButtons
        phone={customer.phone}
        email={customer.email}
        emailSubject={t('detail.emailSubject', { reference })}
      />
    </>
  );
}

/** The customer, vehicle and dates that a booking shares. Renders nothing without one. */
export function BookingCard({
  shopCase: { customer, booking, reference },
}: {
  readonly shopCase: Schemas['ShopCase'];
}): ReactElement | null {
  const { t } = useTranslation('shopCases');
  const { formatDate, formatDateTime } = useFormatter();
  if (!customer && !booking) {
    return null;
  }
  const vehicle = booking?.vehicle;
  return (
    <Card label={t('detail.customer')}>
      {customer && <CustomerContact customer={customer} reference={reference} />}
      {customer && booking && <Divider />}
      {booking && (
        <Column gap="sm">
          {vehicle && (
            <Row accessible justify="space-between">
              <AppText variant="bodyStrong">{`${formatVehicleName(vehicle)} (${vehicle.year})`}</AppText>
              <NumberPlate plate={vehicle.plate} />
            </Row>
          )}
          <ValueRow label={t('detail.dropOff')} value={formatDateTime(booking.slotStart)} />
          {booking.status === 'booked' && (
            <ValueRow
              label={t('detail.expectedReady')}
              value={formatDate(booking.expectedReadyDate)}
            />
          )}
        </Column>
      )}
    </Card>
  );
}
