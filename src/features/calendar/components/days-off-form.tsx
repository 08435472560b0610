import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { DateField } from '../../../components/date-field';
import { Divider } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useSetDaysOff } from '../data/calendar-queries';
import {
  getLatestDayOff,
  getLatestPeriodEnd,
  listPeriodDates,
  MAX_PERIOD_DAY_COUNT,
  movePeriodStart,
  type Period,
} from '../domain/days-off';

interface DaysOffFormProps {
  readonly initialDate: string;
  /** The dates that are already saved. */
  readonly daysOff: readonly string[];
  readonly onClose: () => void;
}

/** Not a sheet, because iOS cannot present a date picker over one. */
export function DaysOffForm({ initialDate, daysOff, onClose }: DaysOffFormProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutate: setDaysOff, error, isPending } = useSetDaysOff();
  const [period, setPeriod] = useState<Period>({ first: initialDate, last: initialDate });
  const dates = listPeriodDates(period);
  const unsavedDates = dates.filter((date) => !daysOff.includes(date));

  return (
    <>
      <Divider />
      <DateField
        label={t('daysOff.first')}
        value={period.first}
        minimumDate={getCurrentDate()}
        maximumDate={getLatestDayOff()}
        onChange={(first) => setPeriod(movePeriodStart(period, first))}
      />
      <DateField
        label={t('daysOff.last')}
        value={period.last}
        minimumDate={period.first}
        maximumDate={getLatestPeriodEnd(period.first)}
        onChange={(last) => setPeriod({ ...period, last })}
      />
      <AppText variant="secondary">{t('daysOff.hint', { maximum: MAX_PERIOD_DAY_COUNT })}</AppText>
      {error && unsavedDates.length > 0 && (
        <Notice
          tone="danger"
          title={t('daysOff.unsaved', { count: unsavedDates.length })}
          message={getErrorMessage(error)}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t('daysOff.submit', { count: dates.length })}
        disabled={!isOnline}
        loading={isPending}
        onPress={() => setDaysOff({ dates: unsavedDates, isDayOff: true }, { onSuccess: onClose })}
      />
      <Button
        compact
        variant="ghost"
        label={t('common:actions.cancel')}
        disabled={isPending}
        onPress={onClose}
      />
    </>
  );
}
