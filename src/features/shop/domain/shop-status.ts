import type { Schemas } from '../../../core/api/types';

export type ShopIssue = Exclude<Schemas['RepairerStatus'], 'approved'> | 'no_template';

/** Returns what prevents drivers from booking `shop`, or undefined when nothing does. */
export function getShopIssue(shop: Schemas['Shop']): ShopIssue | undefined {
  if (shop.status !== 'approved') {
    return shop.status;
  }
  return shop.hasTemplate ? undefined : 'no_template';
}

/** After an approval, only a curator changes the business name and the SIRET. */
export function isIdentityLocked({ status }: Schemas['Shop']): boolean {
  return status === 'approved' || status === 'suspended';
}
