import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useDamageTexts, type DamageTexts } from '../../damage/data/use-damage-texts';
import { getExplanationKey } from '../domain/status';

interface CaseTexts extends DamageTexts {
  /** The customer's name, or the town until a booking shares the name. */
  formatDriver(customerName: string | undefined, city: string): string;
  /** `Renault Clio · AB-123-CD`. */
  formatVehicle(vehicle: Schemas['VehicleInput']): string;
  explainStatus(shopCase: Schemas['ShopCase']): string;
}

export function useCaseTexts(): CaseTexts {
  const { t } = useTranslation('shopCases');
  const { formatDateTime } = useFormatter();
  return {
    ...useDamageTexts(),
    formatDriver: (customerName, city) => customerName ?? t('threads.guestTitle', { city }),
    formatVehicle: ({ make, model, plate }) => `${make} ${model} · ${plate}`,
    explainStatus: (shopCase) =>
      t(`explanations.${getExplanationKey(shopCase)}`, {
        slot: shopCase.booking && formatDateTime(shopCase.booking.slotStart),
      }),
  };
}
