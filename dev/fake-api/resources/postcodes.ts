import type { Schemas } from '../../../src/core/api/types';
import type { Handlers } from '../operation';
import { ProblemError } from '../problem';

export const LYON: Schemas['Location'] = {
  postcode: '69003',
  city: 'Lyon',
  lat: 45.753,
  lng: 4.869,
};

const LOCATIONS: readonly Schemas['Location'][] = [
  LYON,
  { postcode: '75011', city: 'Paris', lat: 48.859, lng: 2.38 },
  { postcode: '13001', city: 'Marseille', lat: 43.3, lng: 5.383 },
  { postcode: '06000', city: 'Nice', lat: 43.712, lng: 7.238 },
];

export function resolvePostcode(postcode: string): Schemas['Location'] {
  const location = LOCATIONS.find((candidate) => candidate.postcode === postcode);
  if (!location) {
    throw new ProblemError({ status: 404, code: 'postcode_unknown' });
  }
  return location;
}

export const handlers: Handlers = {
  'GET /postcodes/{postcode}': ({ params }) => resolvePostcode(params.postcode),
};
