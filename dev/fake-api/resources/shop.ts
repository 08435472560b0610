import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';
import { ProblemError } from '../problem';
import { getSignedInUser, REPAIRER_USER } from './accounts';
import { createPhoto } from './media';
import { CLOSEST_REPAIRER } from './repairers';

type Shop = Schemas['Shop'];

export const SHOP: Shop = {
  id: CLOSEST_REPAIRER.summary.id,
  status: 'approved',
  businessName: CLOSEST_REPAIRER.summary.businessName,
  regNumber: '12345678200010',
  phone: '+33465711234',
  address: CLOSEST_REPAIRER.address,
  postcode: '69003',
  city: 'Lyon',
  photos: [createPhoto('0c000000-0000-4000-8000-0000000000a1')],
  rates: { bodyRateCents: 7000, paintRateCents: 11500, glassRateCents: 6250, markupPct: 10 },
  services: CLOSEST_REPAIRER.summary.services,
  hasTemplate: true,
  createdAt: '2027-01-04T09:00:00Z',
};

/** Shops by the id of their owner. */
export const createShopTable: TableFactory<Shop> = () => new Map([[REPAIRER_USER.id, { ...SHOP }]]);

export const handlers: Handlers = {
  'GET /shop': ({ headers }, database) => {
    const shop = database.getTable(createShopTable).get(getSignedInUser(headers, database).id);
    if (!shop) {
      throw new ProblemError({ status: 409, code: 'shop_required' });
    }
    return shop;
  },

  'PUT /shop': ({ headers, body }, database) => {
    const shops = database.getTable(createShopTable);
    const ownerId = getSignedInUser(headers, database).id;
    const previousShop = shops.get(ownerId);
    const isApplication = !previousShop || previousShop.status === 'rejected';
    const shop: Shop = {
      ...(previousShop ?? { ...SHOP, hasTemplate: false }),
      ...body,
      ...(isApplication && { status: 'pending', statusNote: undefined }),
      photos: body.photoKeys.map(createPhoto),
    };
    shops.set(ownerId, shop);
    return shop;
  },

  'POST /shop/price-preview': () => ({
    bumperRepaintCents: 37100,
    doorDentCents: 53900,
    windscreenCents: 63800,
  }),
};
