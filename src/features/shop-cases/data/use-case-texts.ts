import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { convertZoneToArea, type ZoneSelection } from '../../damage/domain/area';
import { getSeverityName } from '../../damage/domain/damage';
import { getExplanationKey } from '../domain/status';

interface CaseTexts {
  /** `Left door, Wing`. */
  formatAreas(zones: readonly ZoneSelection[]): string;
  /** `Dent · Moderate`. */
  formatDamage(damage: Schemas['Damage']): string;
  /** The customer's name, or the town until a booking shares the name. */
  formatDriver(customerName: string | undefined, city: string): string;
  explainStatus(shopCase: Schemas['ShopCase']): string;
}

export function useCaseTexts(): CaseTexts {
  const { t } = useTranslation(['shopCases', 'damage']);
  const { formatDateTime } = useFormatter();
  return {
    formatAreas: (zones) =>
      [...new Set(zones.map((zone) => t(`damage:areas.${convertZoneToArea(zone)}`)))].join(', '),
    formatDamage: ({ damageType, severity }) =>
      t('detail.damageSummary', {
        type: t(`damage:types.${damageType}`),
        severity: t(`damage:severities.${getSeverityName(severity)}`),
      }),
    formatDriver: (customerName, city) => customerName ?? t('threads.guestTitle', { city }),
    explainStatus: (shopCase) =>
      t(`explanations.${getExplanationKey(shopCase)}`, {
        deadline: formatDateTime(shopCase.submission.responseDeadline),
        slot: shopCase.booking && formatDateTime(shopCase.booking.slotStart),
      }),
  };
}
