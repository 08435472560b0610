import type { Schemas } from '../../../core/api/types';
import type { Formatter } from '../../../core/format/formatter';

/** Returns `−10%`, or `−€60` with tax. */
export function formatDiscount(offer: Schemas['Offer'], formatter: Formatter): string {
  return offer.kind === 'pct'
    ? formatter.formatPercent(-(offer.percent ?? 0))
    : formatter.formatPrice(-(offer.amountInclTaxCents ?? 0));
}
