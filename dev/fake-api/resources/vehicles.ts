import type { Schemas } from '../../../src/core/api/types';
import type { TableFactory } from '../database';
import type { Handlers } from '../operation';

export const CLIO: Schemas['Vehicle'] = {
  id: '0e000000-0000-4000-8000-000000000001',
  plate: 'AB-123-CD',
  make: 'Renault',
  model: 'Clio',
  year: 2019,
};

export const createVehicleTable: TableFactory<Schemas['Vehicle']> = () => new Map();

export const handlers: Handlers = {
  'GET /me/vehicles': (_call, database) => ({
    items: [...database.getTable(createVehicleTable).values()],
  }),

  'PUT /me/vehicles/{vehicleId}': ({ params, body }, database) => {
    const vehicle = { ...body, id: params.vehicleId };
    database.getTable(createVehicleTable).set(vehicle.id, vehicle);
    return vehicle;
  },

  'DELETE /me/vehicles/{vehicleId}': ({ params }, database) => {
    database.getTable(createVehicleTable).delete(params.vehicleId);
    return undefined;
  },
};
