import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useLanguage } from '../../../core/i18n/use-language';
import type { MapPin, MapState } from '../domain/protocol';

/** Translates and formats `results` for the page, which has no text of its own. */
export function useMapState(results: Schemas['QuoteList'] | undefined): MapState | undefined {
  const { t } = useTranslation('map');
  const { formatDistance, formatPrice } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const language = useLanguage();

  function createPin({ repairer, totalCents, distanceKm }: Schemas['Quote']): MapPin {
    const { id, lat, lng, businessName: name } = repairer;
    const price = formatPrice(totalCents);
    const accessibilityLabel = t('pin', { name, price, distance: formatDistance(distanceKm) });
    return { id, lat, lng, name, price, accessibilityLabel };
  }

  return (
    results && {
      language,
      fontScale,
      driverPosition: { lat: results.location.lat, lng: results.location.lng },
      radiusKm: results.radiusKm,
      pins: results.items.map(createPin),
      labels: {
        driverPosition: t('driverPosition'),
        showRadius: t('showRadius', { radius: formatDistance(results.radiusKm) }),
        showPins: t('showPins'),
        zoomIn: t('zoomIn'),
        zoomOut: t('zoomOut'),
      },
    }
  );
}
