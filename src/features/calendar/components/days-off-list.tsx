import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { IconButton } from '../../../components/icon-button';
import { IconLine } from '../../../components/icon-line';
import { Column, Row } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useSetDaysOff } from '../data/calendar-queries';
import { groupIntoPeriods, listPeriodDates, type Period } from '../domain/days-off';

/** Lists consecutive days off as one row, and asks before it reopens several days. */
export function DaysOffList({ daysOff }: { readonly daysOff: readonly string[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDayMonth, formatLongDate } = useFormatter();
  const isOnline = useIsOnline();
  const { mutate: setDaysOff, error, isPending } = useSetDaysOff();
  const [selectedDates, setSelectedDates] = useState<readonly string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);

  function reopenDates(dates: readonly string[]): void {
    setIsConfirming(false);
    setDaysOff({ dates, isDayOff: false });
  }

  function confirmReopening(dates: readonly string[]): void {
    setSelectedDates(dates);
    setIsConfirming(true);
  }

  function renderPeriod(period: Period): ReactElement {
    const dates = listPeriodDates(period);
    const isOneDay = dates.length === 1;
    const title = isOneDay
      ? formatLongDate(period.first)
      : t('daysOff.period', {
          first: formatDayMonth(period.first),
          last: formatDayMonth(period.last),
        });
    return (
      <Row key={period.first}>
        <Column fill>
          <IconLine
            icon={CalendarOff}
            title={title}
            description={isOneDay ? undefined : t('daysOff.dayCount', { count: dates.length })}
          />
        </Column>
        <IconButton
          icon={X}
          label={t('daysOff.remove', { period: title })}
          disabled={!isOnline || isPending}
          onPress={() => (isOneDay ? reopenDates(dates) : confirmReopening(dates))}
        />
      </Row>
    );
  }

  return (
    <Column gap="xs">
      {groupIntoPeriods(daysOff).map(renderPeriod)}
      <ErrorNotice error={error} />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('daysOff.reopening.title', { dayCount: selectedDates.length })}
        message={t('daysOff.reopening.message')}
        confirmLabel={t('daysOff.reopening.confirm')}
        onConfirm={() => reopenDates(selectedDates)}
        onClose={() => setIsConfirming(false)}
      />
    </Column>
  );
}
