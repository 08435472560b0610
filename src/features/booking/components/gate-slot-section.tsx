import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { useCase } from '../../cases/data/case-queries';
import { useSlotDays } from '../data/booking-queries';
import { findDayOfSlot } from '../domain/slots';
import { AgreedShop } from './agreed-shop';
import { SlotCalendar } from './slot-calendar';
import { SlotSummary } from './slot-summary';

interface GateSlotSectionProps {
  readonly requestId: string;
  /** Absent while the driver chooses another slot. */
  readonly slotStart: string | undefined;
  /** Why the server refused the previous slot. */
  readonly slotError: unknown;
  readonly onChange: (slotStart: string | undefined) => void;
}

/** The slot to book, or the calendar to choose another one without leaving the form. */
export function GateSlotSection({
  requestId,
  slotStart,
  slotError,
  onChange,
}: GateSlotSectionProps): ReactElement {
  const { t } = useTranslation('booking');

  const getErrorMessage = useErrorMessage();
  const { data: repairCase } = useCase(requestId);
  const daysQuery = useSlotDays(repairCase);
  const deadline = repairCase?.request.details.completionDeadline;
  const slotDay = findDayOfSlot(daysQuery.data ?? [], slotStart);

  // The calendar opens on the day of the previous slot, which may have left the list by then.
  const slotDate = slotDay?.date;
  const [previousDate, setPreviousDate] = useState(slotDate);
  if (slotDate && slotDate !== previousDate) {
    setPreviousDate(slotDate);
  }

  if (!slotStart) {
    return (
      <>
        {slotError !== undefined && (
          <Notice tone="warning" title={getErrorMessage(slotError)} message={t('gate.pickAgain')} />
        )}
        <SlotCalendar
          query={daysQuery}
          deadline={deadline}
          initialDate={previousDate}
          selectedStart={undefined}
          onSelect={onChange}
        />
      </>
    );
  }
  // The case is unreadable between an expired session and the next sign-in.
  const submission = repairCase?.submission;
  return (
    <SlotSummary
      slotStart={slotStart}
      readyDate={slotDay?.expectedReadyDate}
      deadline={deadline}
      header={submission && <AgreedShop submission={submission} />}
    >
      {submission && (
        <Button
          compact
          variant="secondary"
          icon={CalendarClock}
          label={t('gate.changeSlot')}
          onPress={() => onChange(undefined)}
        />
      )}
    </SlotSummary>
  );
}
