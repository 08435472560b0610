import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { isAfterDeadline } from '../../estimate/domain/details';

/** What the driver said of the vehicle and the deadline. Renders nothing when they said neither. */
export function RequestDetailsCard({
  shopCase: { details, booking },
}: {
  readonly shopCase: Schemas['ShopCase'];
}): ReactElement | null {
  const { t } = useTranslation(['shopCases', 'damage']);
  const { formatDate } = useFormatter();
  const { vehicleMake, vehicleModel, vehicleClass, completionDeadline } = details;
  // The booking's card names the vehicle that the driver confirmed.
  const vehicleName = booking?.vehicle ? '' : [vehicleMake, vehicleModel].filter(Boolean).join(' ');
  if (!vehicleName && !vehicleClass && !completionDeadline) {
    return null;
  }
  const isLate =
    booking?.status === 'booked' && isAfterDeadline(booking.expectedReadyDate, completionDeadline);

  return (
    <Card label={t('detail.requestDetails')}>
      <Column gap="sm">
        {vehicleName !== '' && <ValueRow label={t('detail.vehicle')} value={vehicleName} />}
        {vehicleClass && (
          <ValueRow
            label={t('detail.vehicleClass')}
            value={t(`damage:vehicleClasses.${vehicleClass}`)}
          />
        )}
        {completionDeadline && (
          <ValueRow label={t('detail.deadline')} value={formatDate(completionDeadline)} />
        )}
      </Column>
      {isLate && <Notice tone="warning" message={t('detail.deadlineMissed')} />}
    </Card>
  );
}
