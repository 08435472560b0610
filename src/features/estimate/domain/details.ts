import type { Schemas } from '../../../core/api/types';

type RequestDetails = Schemas['RequestDetails'];

export const MAX_VEHICLE_TEXT_LENGTH = 50;

export const VEHICLE_CLASSES: readonly Schemas['VehicleClass'][] = [
  'city',
  'compact',
  'suv',
  'premium',
];

/** Trims the texts, and omits those that are empty. */
export function normaliseDetails(details: RequestDetails = {}): RequestDetails {
  return {
    vehicleMake: details.vehicleMake?.trim() || undefined,
    vehicleModel: details.vehicleModel?.trim() || undefined,
    vehicleClass: details.vehicleClass,
    completionDeadline: details.completionDeadline,
  };
}

export function areDetailsEqual(first?: RequestDetails, second?: RequestDetails): boolean {
  return JSON.stringify(normaliseDetails(first)) === JSON.stringify(normaliseDetails(second));
}

/** Compares two calendar dates. Without either of them, nothing is late. */
export function isAfterDeadline(date: string | undefined, deadline: string | undefined): boolean {
  return date !== undefined && deadline !== undefined && date > deadline;
}
