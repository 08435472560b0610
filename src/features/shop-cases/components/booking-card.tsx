import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useOpenUrl } from '../../../core/device/use-open-url';
import { useFormatter } from '../../../core/format/use-formatter';
import { formatPhone } from '../../../core/forms/phone';

interface CustomerContactProps {
  readonly customer: Schemas['Customer'];
  readonly reference: string;
}

function CustomerContact({ customer, reference }: CustomerContactProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const { openUrl, hasFailed } = useOpenUrl();
  // An address can hold "?" or "&", which would start the URL's own fields.
  const recipient = customer.email.split('@').map(encodeURIComponent).join('@');
  const subject = encodeURIComponent(t('detail.emailSubject', { reference }));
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
      <Row>
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={t('detail.call')}
          style={styles.button}
          onPress={() => openUrl(`tel:${customer.phone}`)}
        />
        <Button
          compact
          variant="secondary"
          icon={Mail}
          label={t('detail.email')}
          style={styles.button}
          onPress={() => openUrl(`mailto:${recipient}?subject=${subject}`)}
        />
      </Row>
      {hasFailed && <Notice tone="warning" message={t('detail.linkFailed')} />}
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
            <>
              <ValueRow
                label={t('detail.vehicle')}
                value={`${vehicle.make} ${vehicle.model} (${vehicle.year})`}
              />
              <ValueRow label={t('detail.plate')} value={vehicle.plate} />
            </>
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

const styles = StyleSheet.create({
  button: { flex: 1 },
});
