import type { Schemas } from '../../../core/api/types';

export type ShopIssue = Exclude<Schemas['RepairerStatus'], 'approved'> | 'no_template';

/** Returns what prevents drivers from booking `shop`, or undefined when nothing does. */
export function getShopIssue(shop: Schemas['Shop']): ShopIssue | undefined {
  if (shop.status !== 'approved') {
    return shop.status;
  }
  return shop.hasTemplate ? undefined : 'no_template';
}

/** Returns the business name and the SIRET once only a curator can change them. */
export function getLockedIdentity({
  status,
  businessName,
  regNumber,
}: Schemas['Shop']): Schemas['ShopIdentity'] | undefined {
  return status === 'approved' || status === 'suspended' ? { businessName, regNumber } : undefined;
}
