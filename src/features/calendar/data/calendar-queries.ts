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
import { useLiveOptions } from '../../../core/query/use-live-options';
import { useServices } from '../../../core/services';
import { SHOP_PROFILE_QUERY_KEY } from '../../shop/data/shop-queries';

type Calendar = Schemas['Calendar'];
type SlotCalendar = Schemas['ShopSlotCalendar'];

const CALENDAR_QUERY_KEY = ['shop', 'calendar'];
const SLOTS_QUERY_KEY = ['shop', 'slots'];

export function useCalendar(): UseQueryResult<Calendar> {
  const { api } = useServices();
  return useQuery({
    ...useLiveOptions(),
    queryKey: CALENDAR_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/shop/calendar')),
  });
}

export function useShopSlots(): UseQueryResult<SlotCalendar> {
  const { api } = useServices();
  return useQuery({
    ...useLiveOptions(),
    queryKey: SLOTS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/shop/calendar/slots')),
  });
}

/** Returns a function that caches an edited calendar, and reloads what derives from it. */
function useStoreCalendar(): (calendar: Calendar) => Promise<void> {
  const queryClient = useQueryClient();
  return async (calendar) => {
    await queryClient.cancelQueries({ queryKey: CALENDAR_QUERY_KEY });
    queryClient.setQueryData(CALENDAR_QUERY_KEY, calendar);
    void queryClient.invalidateQueries({ queryKey: SHOP_PROFILE_QUERY_KEY });
    await reloadQueries(queryClient, { queryKey: SLOTS_QUERY_KEY });
  };
}

export function useSaveTemplate(): (body: Schemas['TemplateInput']) => Promise<void> {
  const { api } = useServices();
  const storeCalendar = useStoreCalendar();
  return (body) => unwrapResponse(api.PUT('/shop/calendar/template', { body })).then(storeCalendar);
}

interface DaysOffChange {
  readonly dates: readonly string[];
  readonly isDayOff: boolean;
}

/** Writes `dates` in order. A failure stops it, and the dates before it stay written. */
export function useSetDaysOff(): UseMutationResult<void, Error, DaysOffChange> {
  const { api } = useServices();
  const storeCalendar = useStoreCalendar();
  return useMutation({
    mutationFn: async ({ dates, isDayOff }) => {
      const path = '/shop/calendar/days-off/{date}';
      let calendar: Calendar | undefined;
      try {
        for (const date of dates) {
          const options = { params: { path: { date } } };
          calendar = await unwrapResponse(
            isDayOff ? api.PUT(path, options) : api.DELETE(path, options),
          );
        }
      } finally {
        if (calendar) {
          await storeCalendar(calendar);
        }
      }
    },
  });
}

/** The mutation takes the slot's new `blockedCount`. */
export function useSetSlotBlock(slotStart: string): UseMutationResult<SlotCalendar, Error, number> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (blockedCount) =>
      unwrapResponse(
        api.PUT('/shop/calendar/slots/{slotStart}/block', {
          params: { path: { slotStart } },
          body: { blockedCount },
        }),
      ),
    onSuccess: async (slotCalendar) => {
      await queryClient.cancelQueries({ queryKey: SLOTS_QUERY_KEY });
      queryClient.setQueryData(SLOTS_QUERY_KEY, slotCalendar);
    },
    // A refusal means that the counts on screen are out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: SLOTS_QUERY_KEY }),
  });
}
