import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStrip, type StripDay } from '../../../components/date-strip';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useShopCases } from '../../shop-cases/data/shop-case-queries';
import { countFreeSlots, getDayState } from '../domain/slot-usage';
import { DaySchedule } from './day-schedule';

type SlotDay = Schemas['ShopSlotDay'];

export function SlotSection({ days }: { readonly days: readonly SlotDay[] }): ReactElement | null {
  const { t } = useTranslation('calendar');
  const { formatMonthYear } = useFormatter();
  const { data: jobs = [] } = useShopCases('jobs');
  const [selectedDate, setSelectedDate] = useState(days.find((day) => day.slots.length > 0)?.date);
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days[0];
  if (!selectedDay) {
    return null;
  }

  function createStripDay(day: SlotDay): StripDay {
    const state = getDayState(day);
    const isAvailable = state === 'free';
    const caption = isAvailable
      ? t('slot.free', { count: countFreeSlots(day) })
      : t(`day.${state}`);
    return { date: day.date, caption, isAvailable };
  }

  return (
    <Section title={formatMonthYear(selectedDay.date)}>
      <DateStrip
        label={t('day.label')}
        days={days.map(createStripDay)}
        selectedDate={selectedDay.date}
        onSelect={setSelectedDate}
      />
      <DaySchedule key={selectedDay.date} day={selectedDay} jobs={jobs} />
    </Section>
  );
}
