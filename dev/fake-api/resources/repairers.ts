import type { Schemas } from '../../../src/core/api/types';
import type { Handlers } from '../operation';
import { requireRow } from '../problem';

export const WINTER_OFFER: Schemas['Offer'] = {
  id: '0b000000-0000-4000-8000-000000000001',
  title: 'Winter offer',
  body: 'On all bodywork and paint.',
  kind: 'pct',
  percent: 10,
  from: '2027-01-01',
  to: '2027-01-31',
};

export const CLOSEST_REPAIRER: Schemas['Repairer'] = {
  summary: {
    id: '0a000000-0000-4000-8000-000000000001',
    businessName: 'Carrosserie Lumière',
    city: 'Lyon',
    lat: 45.745,
    lng: 4.871,
    services: ['bodywork', 'glass', 'courtesy_car'],
    ratingAvg: 4.4,
    ratingCount: 38,
  },
  address: '18 rue des Tuiliers',
  postcode: '69008',
  medianReplyMinutes: 170,
  priceAdherenceRate: 0.92,
  photos: [],
  offers: [],
};

export const CHEAPEST_REPAIRER: Schemas['Repairer'] = {
  summary: {
    id: '0a000000-0000-4000-8000-000000000002',
    businessName: 'Atelier du Rhône',
    city: 'Villeurbanne',
    lat: 45.771,
    lng: 4.89,
    services: ['bodywork', 'pickup'],
    ratingCount: 0,
  },
  address: '4 rue Léon Blum',
  postcode: '69100',
  photos: [],
  offers: [WINTER_OFFER],
};

export const BEST_RATED_REPAIRER: Schemas['Repairer'] = {
  summary: {
    id: '0a000000-0000-4000-8000-000000000003',
    businessName: 'Garage des Monts d’Or',
    city: 'Limonest',
    lat: 45.836,
    lng: 4.772,
    services: ['bodywork', 'paintless_dent_repair', 'courtesy_car', 'weekend'],
    ratingAvg: 4.9,
    ratingCount: 112,
  },
  address: '230 route du Puy d’Or',
  postcode: '69760',
  photos: [],
  offers: [],
};

const REPAIRERS = [CLOSEST_REPAIRER, CHEAPEST_REPAIRER, BEST_RATED_REPAIRER];

export const handlers: Handlers = {
  'GET /repairers/{repairerId}': ({ params }) =>
    requireRow(REPAIRERS.find(({ summary }) => summary.id === params.repairerId)),
};
