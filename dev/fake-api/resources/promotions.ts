import type { Handlers } from '../operation';
import { CHEAPEST_REPAIRER, WINTER_OFFER } from './repairers';

export const handlers: Handlers = {
  'GET /promotions': () => ({
    items: [{ offer: WINTER_OFFER, repairer: CHEAPEST_REPAIRER.summary }],
  }),
};
