import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useIdempotentCall } from '../../../core/api/use-idempotent-call';
import { reloadQueries } from '../../../core/query/reload-queries';
import { useLiveOptions } from '../../../core/query/use-live-options';
import { useServices } from '../../../core/services';
import { invalidateCases, storeBooking } from '../../cases/data/case-queries';
import { isSlotError } from '../domain/slots';

type Booking = Schemas['Booking'];

/** Lists the 21 days of the case's repairer. It stays pending until `repairCase` is loaded. */
export function useSlotDays(repairCase?: Schemas['Case']): UseQueryResult<Schemas['SlotDay'][]> {
  const { api } = useServices();
  const repairerId = repairCase?.submission.quote.repairer.id;
  const query = { repairDays: repairCase?.submission.repairDays };
  return useQuery({
    queryKey: ['slots', repairerId, query],
    queryFn: repairerId
      ? () =>
          unwrapResponse(
            api.GET('/repairers/{repairerId}/slots', { params: { path: { repairerId }, query } }),
          )
      : skipToken,
    select: (calendar) => calendar.days,
    ...useLiveOptions(),
  });
}

/** Settles like `write`. A refusal first reloads the data that it shows to be out of date. */
async function refreshAfterWrite(
  queryClient: QueryClient,
  write: Promise<Booking>,
): Promise<Booking> {
  try {
    const booking = await write;
    storeBooking(queryClient, booking);
    return booking;
  } catch (error) {
    if (isSlotError(error)) {
      await reloadQueries(queryClient, { queryKey: ['slots'] });
    } else if (hasErrorCode(error, 'invalid_transition', 'cancellation_too_late')) {
      await invalidateCases(queryClient);
    }
    throw error;
  }
}

/** Returns a function that books a slot for the signed-in driver. */
export function useCreateBooking(): (body: Schemas['BookingInput']) => Promise<void> {
  const { api, sessionManager } = useServices();
  const queryClient = useQueryClient();
  const callIdempotently = useIdempotentCall();
  return async (body) => {
    // A failed attachment is reported as such: the booking would only answer 404.
    await sessionManager.attachRequests();
    await refreshAfterWrite(
      queryClient,
      callIdempotently((header) =>
        unwrapResponse(api.POST('/bookings', { params: { header }, body })),
      ),
    );
  };
}

export function useReschedule(): UseMutationResult<
  Booking,
  Error,
  { bookingId: string; slotStart: string }
> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const callIdempotently = useIdempotentCall();
  return useMutation({
    mutationFn: ({ bookingId, slotStart }) =>
      refreshAfterWrite(
        queryClient,
        callIdempotently((header) =>
          unwrapResponse(
            api.POST('/bookings/{bookingId}/reschedule', {
              params: { path: { bookingId }, header },
              body: { slotStart },
            }),
          ),
        ),
      ),
  });
}
