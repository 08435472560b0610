import type { Schemas } from '../../../core/api/types';
import { EMPTY_VEHICLE, type VehicleValues } from '../../account/domain/vehicle';

/** Fills in the make and the model that the driver gave with the estimate. */
export function createVehicleValues(details?: Schemas['RequestDetails']): VehicleValues {
  return { ...EMPTY_VEHICLE, make: details?.vehicleMake ?? '', model: details?.vehicleModel ?? '' };
}

function matchesText(savedText: string, typedText: string): boolean {
  return (
    typedText === '' || savedText.localeCompare(typedText, 'fr', { sensitivity: 'base' }) === 0
  );
}

/** Returns the first vehicle of that make and model, ignoring case, accents and an empty text. */
export function findMatchingVehicle(
  vehicles: readonly Schemas['Vehicle'][],
  { make, model }: VehicleValues,
): Schemas['Vehicle'] | undefined {
  return vehicles.find(
    (vehicle) => matchesText(vehicle.make, make) && matchesText(vehicle.model, model),
  );
}
