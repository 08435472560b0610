import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation, type FormMutation } from '../../../core/forms/use-form-mutation';
import { useUser } from '../../../core/session/use-user';
import { SIGN_UP_FIELD_NAMES, useSignUp } from '../../account/data/use-sign-up';
import { useVehicles } from '../../account/data/vehicle-queries';
import { EMPTY_SIGN_UP, signUpSchema, type SignUpValues } from '../../account/domain/credentials';
import { vehicleSchema, type VehicleValues } from '../../account/domain/vehicle';
import { useCase } from '../../cases/data/case-queries';
import { createVehicleValues, findMatchingVehicle } from '../domain/estimated-vehicle';
import { isSlotError } from '../domain/slots';
import { useCreateBooking } from './booking-queries';

interface BookingValues {
  account: SignUpValues;
  vehicle: VehicleValues;
}

interface BookingOutput {
  /** Absent for a signed-in driver. */
  account: SignUpValues | undefined;
  vehicle: Schemas['VehicleInput'];
}

/** Validates the fields on screen only. Hidden fields keep their text, and are ignored. */
function createFormSchema(
  isGuest: boolean,
  savedVehicle: Schemas['Vehicle'] | undefined,
): z.ZodType<BookingOutput, BookingValues> {
  return z.object({
    account: isGuest ? signUpSchema : z.custom<SignUpValues>().transform(() => undefined),
    vehicle: savedVehicle
      ? z.custom<VehicleValues>().transform(() => {
          const { plate, make, model, year } = savedVehicle;
          return { plate, make, model, year };
        })
      : vehicleSchema,
  });
}

export interface VehicleChoice {
  readonly vehicles: readonly Schemas['Vehicle'][];
  readonly isLoading: boolean;
  /** Absent while the driver types another vehicle. */
  readonly savedVehicle: Schemas['Vehicle'] | undefined;
  /** Takes the id of a saved vehicle, or null for another one. */
  readonly selectVehicle: (vehicleId: string | null) => void;
}

interface BookingFormOptions {
  readonly requestId: string;
  readonly slotStart: string;
  readonly onBooked: () => void;
  readonly onSlotRefused: (error: unknown) => void;
}

interface BookingForm {
  readonly form: UseFormReturn<BookingValues, unknown, BookingOutput>;
  readonly vehicleChoice: VehicleChoice;
  readonly mutation: FormMutation;
}

/** The Account gate's form. It signs a guest up, then books: a retry repeats only the booking. */
export function useBookingForm({
  requestId,
  slotStart,
  onBooked,
  onSlotRefused,
}: BookingFormOptions): BookingForm {
  const isGuest = useUser() === undefined;
  const signUp = useSignUp();
  const createBooking = useCreateBooking();
  const { data: vehicles = [], isLoading } = useVehicles();
  // The Slot picker has cached the case. A later reload must not change what the form shows.
  const details = useCase(requestId).data?.request.details;
  const [estimatedVehicle] = useState(createVehicleValues(details));
  // Undefined selects the last used vehicle that matches the estimate's.
  const [vehicleId, selectVehicle] = useState<string | null>();
  const savedVehicle =
    vehicleId === undefined
      ? findMatchingVehicle(vehicles, estimatedVehicle)
      : vehicles.find(({ id }) => id === vehicleId);

  const form = useForm({
    resolver: zodResolver(createFormSchema(isGuest, savedVehicle)),
    defaultValues: { account: EMPTY_SIGN_UP, vehicle: estimatedVehicle },
  });
  // A vehicle typed before the account's own were loaded is not replaced by one of them.
  if (vehicleId === undefined && form.formState.dirtyFields.vehicle) {
    selectVehicle(null);
  }

  const mutation = useFormMutation({
    form,
    fieldNames: SIGN_UP_FIELD_NAMES,
    mutationFn: async ({ account, vehicle }) => {
      if (account) {
        await signUp({ ...account, role: 'driver' });
      }
      await createBooking({ requestId, slotStart, vehicle }).catch((error: unknown) => {
        if (isSlotError(error)) {
          onSlotRefused(error);
        }
        throw error;
      });
    },
    onSuccess: onBooked,
  });

  return {
    form,
    mutation,
    vehicleChoice: {
      vehicles,
      isLoading: isLoading && vehicleId !== null,
      savedVehicle,
      selectVehicle,
    },
  };
}
