import { Platform } from 'react-native';
import type { Schemas } from '../../../core/api/types';
import { useOpenUrl } from '../../../core/device/use-open-url';

interface ShopLinks {
  readonly address: string;
  readonly callShop: () => void;
  readonly openDirections: () => void;
  /** No app on the phone took the latest link. */
  readonly hasFailed: boolean;
}

export function useShopLinks(contact: Schemas['ShopContact']): ShopLinks {
  const { openUrl, hasFailed } = useOpenUrl();
  // The shop's coordinates can be those of its town, so the maps app gets the address.
  const address = `${contact.address}, ${contact.postcode} ${contact.city}`;
  const directionsPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  return {
    address,
    callShop: () => openUrl(`tel:${contact.phone}`),
    openDirections: () => openUrl(directionsPrefix + encodeURIComponent(address)),
    hasFailed,
  };
}
