import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { ErrorNotice, Notice } from '../../../components/notice';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useCase } from '../../cases/data/case-queries';
import { AcceptedPrice } from '../components/accepted-price';
import { CalendarSkeleton } from '../components/calendar-skeleton';
import { SlotCalendar } from '../components/slot-calendar';
import { SlotSummary } from '../components/slot-summary';
import { useReschedule, useSlotDays } from '../data/booking-queries';
import { findDayOfSlot } from '../domain/slots';

export function SlotPickerScreen({ navigation, route }: ScreenProps<'SlotPicker'>): ReactElement {
  const { requestId } = route.params;
  const { t } = useTranslation(['booking', 'common']);
  const { formatDateTime } = useFormatter();
  const isOnline = useIsOnline();
  const caseQuery = useCase(requestId);
  const daysQuery = useSlotDays(caseQuery.data);
  const reschedule = useReschedule();
  const [chosenStart, setChosenStart] = useState<string>();

  const actions = caseQuery.data?.actions ?? [];
  const booking = actions.includes('reschedule') ? caseQuery.data?.booking : undefined;
  const canPickSlot = booking !== undefined || actions.includes('book');
  // A refresh can remove the chosen slot from the list.
  const slotDay = findDayOfSlot(daysQuery.data ?? [], chosenStart);
  const slotStart = slotDay && chosenStart;
  const hasFreeSlot = daysQuery.data?.some((day) => day.slots.length > 0) ?? false;
  const deadline = caseQuery.data?.request.details.completionDeadline;

  function openThread({ id, quote, isThreadOpen }: Schemas['Submission']): void {
    navigation.navigate('Thread', {
      submissionId: id,
      title: quote.repairer.businessName,
      isOpen: isThreadOpen,
    });
  }

  function confirmSlot(start: string): void {
    if (booking) {
      reschedule.mutate(
        { bookingId: booking.id, slotStart: start },
        { onSuccess: () => navigation.popTo('CaseDetail', { requestId, confirmation: 'moved' }) },
      );
    } else {
      navigation.navigate('AccountGate', { requestId, slotStart: start });
    }
  }

  return (
    <Screen
      query={caseQuery.data ? daysQuery : caseQuery}
      header={<StackHeader title={t(booking ? 'picker.rescheduleTitle' : 'picker.title')} />}
      footer={
        canPickSlot &&
        (hasFreeSlot || reschedule.isError) && (
          <>
            <ErrorNotice error={reschedule.error} />
            <Button
              label={booking ? t('picker.reschedule') : t('common:actions.continue')}
              disabled={!isOnline || !slotStart || slotStart === booking?.slotStart}
              loading={reschedule.isPending}
              onPress={() => slotStart && confirmSlot(slotStart)}
            />
          </>
        )
      }
    >
      <QueryState query={caseQuery} skeleton={<CalendarSkeleton />}>
        {(repairCase) =>
          canPickSlot ? (
            <>
              {booking ? (
                <Notice
                  title={t('picker.current', { dateTime: formatDateTime(booking.slotStart) })}
                  message={t('picker.currentMessage')}
                />
              ) : (
                <AcceptedPrice repairCase={repairCase} />
              )}
              <SlotCalendar
                query={daysQuery}
                deadline={deadline}
                selectedStart={slotStart}
                emptyAction={
                  <Button
                    icon={MessageCircle}
                    label={t('empty.write')}
                    onPress={() => openThread(repairCase.submission)}
                  />
                }
                onSelect={(start) => {
                  setChosenStart(start);
                  reschedule.reset();
                }}
              />
              {slotStart && (
                <>
                  <SlotSummary
                    slotStart={slotStart}
                    readyDate={slotDay.expectedReadyDate}
                    deadline={deadline}
                  />
                  <AppText variant="secondary" align="center">
                    {t('picker.timeZone')}
                  </AppText>
                </>
              )}
            </>
          ) : (
            <EmptyState icon={CalendarX} title={t('closed.title')} message={t('closed.message')}>
              <Button
                label={t('closed.action')}
                onPress={() => navigation.popTo('CaseDetail', { requestId })}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
