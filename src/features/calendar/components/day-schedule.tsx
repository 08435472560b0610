import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Divider } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { spacing } from '../../../theme/tokens';
import { useSetDaysOff } from '../data/calendar-queries';
import { getDayState, listSlotJobs } from '../domain/slot-usage';
import { SlotRow } from './slot-row';

interface DayScheduleProps {
  readonly day: Schemas['ShopSlotDay'];
  readonly jobs: readonly Schemas['ShopCaseSummary'][];
}

export function DaySchedule({ day, jobs }: DayScheduleProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatLongDate } = useFormatter();
  const isOnline = useIsOnline();
  const setDaysOff = useSetDaysOff();
  const longDate = formatLongDate(day.date);
  const state = getDayState(day);
  const slots = day.isDayOff ? [] : day.slots;

  return (
    <>
      <Card flush>
        <Column gap="xs" style={styles.header}>
          <AppText variant="heading" role="heading">
            {longDate.charAt(0).toUpperCase() + longDate.slice(1)}
          </AppText>
          <AppText variant="secondary">{t(`day.messages.${state}`)}</AppText>
        </Column>
        {slots.map((slot) => (
          <Fragment key={slot.start}>
            <Divider />
            <SlotRow slot={slot} jobs={listSlotJobs(slot, jobs)} />
          </Fragment>
        ))}
      </Card>
      <ErrorNotice error={setDaysOff.error} />
      {state !== 'closed' && (
        <Button
          compact
          variant="secondary"
          icon={day.isDayOff ? CalendarCheck : CalendarOff}
          label={t(day.isDayOff ? 'day.reopen' : 'day.close')}
          disabled={!isOnline}
          loading={setDaysOff.isPending}
          onPress={() => setDaysOff.mutate({ dates: [day.date], isDayOff: !day.isDayOff })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
});
