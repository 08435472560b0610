import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import type { Schemas } from '../../../core/api/types';
import { reloadQueries } from '../../../core/query/reload-queries';
import { useServices } from '../../../core/services';
import { useUser } from '../../../core/session/use-user';

type Vehicle = Schemas['Vehicle'];

const VEHICLES_QUERY_KEY = ['vehicles'];

/** Lists the driver's vehicles, last used first. It stays idle for a guest. */
export function useVehicles(): UseQueryResult<Vehicle[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: VEHICLES_QUERY_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/me/vehicles'))).items,
    enabled: useUser() !== undefined,
  });
}

/** Returns a function that creates or replaces a vehicle, and resolves once the list shows it. */
export function useSaveVehicle(): (vehicle: Vehicle) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return async ({ id: vehicleId, ...body }) => {
    await unwrapResponse(
      api.PUT('/me/vehicles/{vehicleId}', { params: { path: { vehicleId } }, body }),
    );
    await reloadQueries(queryClient, { queryKey: VEHICLES_QUERY_KEY });
  };
}

export function useRemoveVehicle(vehicleId: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/me/vehicles/{vehicleId}', { params: { path: { vehicleId } } })),
    onSuccess: () => reloadQueries(queryClient, { queryKey: VEHICLES_QUERY_KEY }),
  });
}
