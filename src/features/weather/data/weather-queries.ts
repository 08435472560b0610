import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import { getCurrentForecast, type Forecast, type WeatherLocation } from '../domain/forecast';

interface ForecastState {
  readonly hasLocation: boolean;
  readonly query: UseQueryResult<Schemas['Weather']>;
  /** Undefined while loading, after any failure, and once the cached forecast has expired. */
  readonly forecast: Forecast | undefined;
}

/** Reads the forecast of `chosenLocation`, or else of the latest postcode. */
export function useForecast(chosenLocation?: WeatherLocation): ForecastState {
  const { api, preferencesStore } = useServices();
  const postcode = useStore(preferencesStore, (preferences) => preferences.postcode);
  const location = chosenLocation ?? (postcode ? { postcode } : undefined);
  const query = useQuery({
    queryKey: ['weather', location],
    queryFn: location
      ? () => unwrapResponse(api.GET('/weather', { params: { query: location } }))
      : skipToken,
  });
  return {
    hasLocation: location !== undefined,
    query,
    forecast: query.isSuccess ? getCurrentForecast(query.data) : undefined,
  };
}
