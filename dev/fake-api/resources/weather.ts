import type { Schemas } from '../../../src/core/api/types';
import { addDays, getCurrentDate } from '../../../src/core/format/calendar-date';
import type { Handlers } from '../operation';
import { LYON, resolvePostcode } from './postcodes';

const DAYS: readonly Omit<Schemas['ForecastDay'], 'date'>[] = [
  { condition: 'rain', minTemperature: 2, maxTemperature: 7, precipitationProbability: 80 },
  { condition: 'clear', minTemperature: -0.4, maxTemperature: 5, precipitationProbability: 0 },
  { condition: 'snow', minTemperature: -3, maxTemperature: 1, precipitationProbability: 60 },
];

export const handlers: Handlers = {
  'GET /weather': ({ query }) => ({
    location: resolvePostcode(query.get('postcode') ?? LYON.postcode),
    days: DAYS.map((day, index) => ({ ...day, date: addDays(getCurrentDate(), index) })),
    importedAt: new Date().toISOString(),
  }),
};
