import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../core/api/types';
import { convertZoneToArea, type ZoneSelection } from '../domain/area';
import { getSeverityName } from '../domain/damage';

export interface DamageTexts {
  /** `Left door, wing`. */
  formatAreas(zones: readonly ZoneSelection[]): string;
  /** `Dent · Moderate`. */
  formatDamage(damage: Schemas['Damage']): string;
}

export function useDamageTexts(): DamageTexts {
  const { t } = useTranslation('damage');
  return {
    formatAreas: (zones) =>
      [...new Set(zones.map((zone) => t(`areas.${convertZoneToArea(zone)}`)))]
        .map((name, index) => (index === 0 ? name : name.toLowerCase()))
        .join(', '),
    formatDamage: ({ damageType, severity }) =>
      `${t(`types.${damageType}`)} · ${t(`severities.${getSeverityName(severity)}`)}`,
  };
}
