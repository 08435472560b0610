import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';

export const MIN_VEHICLE_YEAR = 1900;

// Since 2009: AB-123-CD, without the letters I, O and U, the pair SS or the number 000.
const CURRENT_PLATE_PATTERN = /^(?!SS)[A-HJ-NP-TV-Z]{2}(?!000)\d{3}(?!SS)[A-HJ-NP-TV-Z]{2}$/;
// Before 2009: 1234 AB 56, which ends with the department.
const FORMER_PLATE_PATTERN = /^\d{1,4}[A-Z]{1,3}(?:\d{2}|2[AB]|97[1-6])$/;

export function getMaxVehicleYear(): number {
  return new Date().getFullYear() + 1;
}

function isValidPlate(text: string): boolean {
  const characters = text.replace(/[\s.\u2010-\u2015-]/g, '').toUpperCase();
  return CURRENT_PLATE_PATTERN.test(characters) || FORMER_PLATE_PATTERN.test(characters);
}

const requiredTextSchema = z.string().trim().min(1, 'required');

/** Repeats the server's rules, so that the Account gate refuses a vehicle before it signs up. */
export const vehicleSchema = z.object({
  plate: requiredTextSchema.max(20, 'invalid').refine(isValidPlate, 'invalid'),
  make: requiredTextSchema.max(50, 'too_long'),
  model: requiredTextSchema.max(50, 'too_long'),
  year: requiredTextSchema
    .regex(/^\d{4}$/, 'invalid')
    .transform(Number)
    .refine((year) => year >= MIN_VEHICLE_YEAR && year <= getMaxVehicleYear(), 'out_of_range'),
});

export type VehicleValues = z.input<typeof vehicleSchema>;

export const EMPTY_VEHICLE: VehicleValues = { plate: '', make: '', model: '', year: '' };

export function formatVehicleName({ make, model }: Schemas['VehicleInput']): string {
  return `${make} ${model}`;
}

export function formatVehicleDetails({ plate, year }: Schemas['VehicleInput']): string {
  return `${plate} · ${year}`;
}
