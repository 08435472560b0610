import type { ReactElement } from 'react';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useCaseTexts } from '../data/use-case-texts';
import { CaseThumbnail } from './case-thumbnail';

/** Names the case that a form acts on. */
export function CaseSummary({
  shopCase: { items, customer, city, booking },
}: {
  readonly shopCase: Schemas['ShopCase'];
}): ReactElement {
  const { formatAreas, formatDriver, formatVehicle } = useCaseTexts();
  return (
    <Row accessible gap="md">
      <CaseThumbnail photo={items[0]?.photos[0]} />
      <Column gap="none" fill>
        <AppText variant="heading">{formatAreas(items)}</AppText>
        <AppText variant="secondary">{formatDriver(customer?.name, city)}</AppText>
        {booking?.vehicle && (
          <AppText variant="secondary">{formatVehicle(booking.vehicle)}</AppText>
        )}
      </Column>
    </Row>
  );
}
