import type { Schemas } from '../../../src/core/api/types';
import type { Handlers } from '../operation';
import { LYON } from './postcodes';
import {
  BEST_RATED_REPAIRER,
  CHEAPEST_REPAIRER,
  CLOSEST_REPAIRER,
  WINTER_OFFER,
} from './repairers';
import { updateRequest } from './requests';

export const CLOSEST_QUOTE: Schemas['Quote'] = {
  id: '0c000000-0000-4000-8000-000000000001',
  repairer: CLOSEST_REPAIRER.summary,
  distanceKm: 1.2,
  lines: [
    { kind: 'bodywork', amountCents: 17500, hours: 2.5, rateCents: 7000 },
    { kind: 'paint', amountCents: 18000, hours: 2, rateCents: 9000 },
    { kind: 'part', amountCents: 4500, partName: 'mouldings' },
    { kind: 'tax', amountCents: 8000 },
  ],
  totalCents: 48000,
  undiscountedTotalCents: 48000,
  minimumTotalCents: 33600,
  maximumTotalCents: 62400,
  nextSlotStart: '2027-01-13T07:30:00Z',
  itemShares: [],
};

export const CHEAPEST_QUOTE: Schemas['Quote'] = {
  id: '0c000000-0000-4000-8000-000000000002',
  repairer: CHEAPEST_REPAIRER.summary,
  distanceKm: 2.6,
  lines: [
    { kind: 'bodywork', amountCents: 15000, hours: 2.5, rateCents: 6000 },
    { kind: 'paint', amountCents: 15600, hours: 2, rateCents: 7800 },
    { kind: 'part', amountCents: 4400, partName: 'mouldings' },
    { kind: 'discount', amountCents: -3500 },
    { kind: 'tax', amountCents: 6300 },
  ],
  offer: WINTER_OFFER,
  totalCents: 37800,
  undiscountedTotalCents: 42000,
  minimumTotalCents: 26500,
  maximumTotalCents: 49100,
  nextSlotStart: '2027-01-19T07:30:00Z',
  itemShares: [],
};

export const BEST_RATED_QUOTE: Schemas['Quote'] = {
  id: '0c000000-0000-4000-8000-000000000003',
  repairer: BEST_RATED_REPAIRER.summary,
  distanceKm: 11.9,
  lines: [
    { kind: 'bodywork', amountCents: 20000, hours: 2.5, rateCents: 8000 },
    { kind: 'paint', amountCents: 20200, hours: 2, rateCents: 10100 },
    { kind: 'part', amountCents: 4800, partName: 'mouldings' },
    { kind: 'tax', amountCents: 9000 },
  ],
  totalCents: 54000,
  undiscountedTotalCents: 54000,
  minimumTotalCents: 37800,
  maximumTotalCents: 70200,
  itemShares: [],
};

const QUOTES_BY_SORT: Record<Schemas['QuoteSort'], Schemas['Quote'][]> = {
  closest: [CLOSEST_QUOTE, CHEAPEST_QUOTE, BEST_RATED_QUOTE],
  cheapest: [CHEAPEST_QUOTE, CLOSEST_QUOTE, BEST_RATED_QUOTE],
  best_rated: [BEST_RATED_QUOTE, CLOSEST_QUOTE, CHEAPEST_QUOTE],
};

export function createQuoteList(items: Schemas['Quote'][]): Schemas['QuoteList'] {
  return { location: LYON, radiusKm: 30, matchCount: items.length, items };
}

/** Each quote above is the price of one item, and every item costs the same. */
function priceItems(quote: Schemas['Quote'], items: Schemas['DamageItem'][]): Schemas['Quote'] {
  const itemCount = items.length;
  return {
    ...quote,
    lines: quote.lines.map((line) => ({
      ...line,
      amountCents: line.amountCents * itemCount,
      hours: line.hours && line.hours * itemCount,
    })),
    totalCents: quote.totalCents * itemCount,
    undiscountedTotalCents: quote.undiscountedTotalCents * itemCount,
    minimumTotalCents: quote.minimumTotalCents * itemCount,
    maximumTotalCents: quote.maximumTotalCents * itemCount,
    itemShares: items.map(({ id, zone, glassPanel }) => ({
      itemId: id,
      zone,
      glassPanel,
      amountCents: quote.totalCents,
      totalWithoutCents: itemCount > 1 ? quote.totalCents * (itemCount - 1) : undefined,
    })),
  };
}

export const handlers: Handlers = {
  'GET /requests/{requestId}/quotes': ({ params, query }, database) => {
    const repairerId = query.get('repairerId');
    const search: Schemas['QuoteSearch'] = {
      sort: (query.get('sort') ?? 'closest') as Schemas['QuoteSort'],
      services: query.getAll('services') as Schemas['Service'][],
      radiusKm: query.get('radiusKm') === '60' ? 60 : 30,
    };
    const request = updateRequest(database, params.requestId, (stored) => ({
      status: 'quoted',
      search: repairerId ? stored.search : search,
    }));
    const quotes = QUOTES_BY_SORT[search.sort].filter(({ repairer }) =>
      repairerId
        ? repairer.id === repairerId
        : search.services.every((service) => repairer.services.includes(service)),
    );
    return {
      ...createQuoteList(quotes.map((quote) => priceItems(quote, request.items))),
      location: request.location ?? LYON,
      radiusKm: request.search.radiusKm,
    };
  },
};
