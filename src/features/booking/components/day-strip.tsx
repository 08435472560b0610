import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStrip, type StripDay } from '../../../components/date-strip';
import type { Schemas } from '../../../core/api/types';
import { isAfterDeadline } from '../../estimate/domain/details';
import { getDayStatus } from '../domain/slots';

interface DayStripProps {
  readonly days: readonly Schemas['SlotDay'][];
  readonly deadline: string | undefined;
  readonly selectedDate: string;
  readonly onSelect: (date: string) => void;
}

/** Only a day with a free slot can be selected. */
export function DayStrip({ days, deadline, selectedDate, onSelect }: DayStripProps): ReactElement {
  const { t } = useTranslation('booking');

  function createStripDay(day: Schemas['SlotDay'], dayIndex: number): StripDay {
    const status = getDayStatus(day, dayIndex);
    const isFree = status === 'free';
    const caption = isFree ? t('days.free', { count: day.slots.length }) : t(`days.${status}`);
    const isLate = isFree && isAfterDeadline(day.expectedReadyDate, deadline);
    const warning = isLate ? t('deadline.late') : undefined;
    return { date: day.date, caption, warning, isAvailable: isFree, disabled: !isFree };
  }

  return (
    <DateStrip
      label={t('days.label')}
      days={days.map(createStripDay)}
      selectedDate={selectedDate}
      onSelect={onSelect}
    />
  );
}
