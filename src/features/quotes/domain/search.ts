import type { Schemas } from '../../../core/api/types';

export type QuoteSearch = Schemas['QuoteSearch'];

export const DEFAULT_RADIUS_KM = 30;
export const WIDE_RADIUS_KM = 60;

export const DEFAULT_SEARCH: QuoteSearch = {
  sort: 'closest',
  services: [],
  radiusKm: DEFAULT_RADIUS_KM,
};

export const SORTS: readonly Schemas['QuoteSort'][] = ['closest', 'cheapest', 'best_rated'];

export const FILTER_SERVICES: readonly Schemas['Service'][] = [
  'courtesy_car',
  'pickup',
  'weekend',
  'glass',
  'paintless_dent_repair',
];

/** Keeps the services in one order, so that equal searches share a cache entry. */
export function toggleService(search: QuoteSearch, toggled: Schemas['Service']): QuoteSearch {
  const services = FILTER_SERVICES.filter((service) =>
    service === toggled ? !search.services.includes(service) : search.services.includes(service),
  );
  return { ...search, services };
}
