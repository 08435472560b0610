import { useMutation } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import type { Schemas } from '../../../core/api/types';

interface ShopLinks {
  readonly address: string;
  readonly callShop: () => void;
  readonly openDirections: () => void;
  /** No app on the phone took the latest link. */
  readonly hasFailed: boolean;
}

export function useShopLinks(contact: Schemas['ShopContact']): ShopLinks {
  const { mutate: openUrl, isError } = useMutation({
    mutationFn: (url: string) => Linking.openURL(url),
  });
  // The shop's coordinates can be those of its town, so the maps app gets the address.
  const address = `${contact.address}, ${contact.postcode} ${contact.city}`;
  const directionsPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  return {
    address,
    callShop: () => openUrl(`tel:${contact.phone}`),
    openDirections: () => openUrl(directionsPrefix + encodeURIComponent(address)),
    hasFailed: isError,
  };
}
