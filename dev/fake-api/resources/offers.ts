import type { Schemas } from '../../../src/core/api/types';
import { getCurrentDate } from '../../../src/core/format/calendar-date';
import { addTax } from '../../../src/core/format/tax';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';
import { requireRow } from '../problem';
import { WINTER_OFFER } from './repairers';

type ShopOffer = Schemas['ShopOffer'];

export const createOfferTable: TableFactory<ShopOffer> = () =>
  new Map([[WINTER_OFFER.id, { offer: WINTER_OFFER, status: 'running' }]]);

export const handlers: Handlers = {
  'GET /shop/offers': (_call, database) => ({
    items: [...database.getTable(createOfferTable).values()],
  }),

  'PUT /shop/offers/{offerId}': ({ params, body }, database) => {
    const amountInclTaxCents = body.amountCents && addTax(body.amountCents);
    const shopOffer: ShopOffer = {
      offer: { body: '', ...body, id: params.offerId, amountInclTaxCents },
      status: body.from > getCurrentDate() ? 'scheduled' : 'running',
    };
    database.getTable(createOfferTable).set(params.offerId, shopOffer);
    return shopOffer;
  },

  'POST /shop/offers/{offerId}/end': ({ params }, database) => {
    const table = database.getTable(createOfferTable);
    const shopOffer: ShopOffer = { ...requireRow(table.get(params.offerId)), status: 'ended' };
    table.set(params.offerId, shopOffer);
    return shopOffer;
  },
};
