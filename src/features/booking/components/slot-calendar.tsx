import type { UseQueryResult } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { QueryState } from '../../../components/query-state';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { isAfterDeadline } from '../../estimate/domain/details';
import { findDayOfSlot, groupSlotsByPeriod } from '../domain/slots';
import { CalendarSkeleton } from './calendar-skeleton';
import { DayStrip } from './day-strip';
import { DeadlineAdvice } from './deadline-advice';
import { TimeGrid } from './time-grid';

interface SlotCalendarProps {
  readonly query: UseQueryResult<Schemas['SlotDay'][]>;
  /** The date by which the driver needs the car back. */
  readonly deadline: string | undefined;
  /** The day to show first, if it has a free slot. */
  readonly initialDate?: string;
  readonly selectedStart: string | undefined;
  /** A button that goes before "Check again" when no slot is free. */
  readonly emptyAction?: ReactNode;
  /** Called with undefined when another day is shown, so that a hidden slot is never booked. */
  readonly onSelect: (slotStart: string | undefined) => void;
}

export function SlotCalendar({
  query,
  deadline,
  initialDate,
  selectedStart,
  emptyAction,
  onSelect,
}: SlotCalendarProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMonthYear, formatTime } = useFormatter();
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function renderDays(days: Schemas['SlotDay'][]): ReactElement {
    const freeDays = days.filter((day) => day.slots.length > 0);
    const selectedDay =
      findDayOfSlot(days, selectedStart) ??
      freeDays.find((day) => day.date === selectedDate) ??
      freeDays[0];
    if (!selectedDay) {
      return (
        <EmptyState icon={CalendarX} title={t('empty.title')} message={t('empty.message')}>
          {emptyAction}
          <Button
            variant="ghost"
            label={t('empty.refresh')}
            loading={query.isFetching}
            onPress={() => void query.refetch()}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <Section title={formatMonthYear(selectedDay.date)}>
          <DayStrip
            days={days}
            deadline={deadline}
            selectedDate={selectedDay.date}
            onSelect={(date) => {
              setSelectedDate(date);
              onSelect(date === selectedDay.date ? selectedStart : undefined);
            }}
          />
          {deadline && (
            <DeadlineAdvice freeDays={freeDays} selectedDay={selectedDay} deadline={deadline} />
          )}
        </Section>
        {groupSlotsByPeriod(selectedDay.slots, formatTime).map(({ period, slots }) => (
          <TimeGrid
            key={period}
            title={t(`periods.${period}`)}
            slots={slots}
            isLate={isAfterDeadline(selectedDay.expectedReadyDate, deadline)}
            selectedStart={selectedStart}
            onSelect={onSelect}
          />
        ))}
      </>
    );
  }

  return (
    <QueryState inline query={query} skeleton={<CalendarSkeleton />}>
      {renderDays}
    </QueryState>
  );
}
