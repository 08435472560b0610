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
import { useSetDayOff } from '../data/calendar-queries';
import { getDayState } from '../domain/slot-usage';
import { SlotRow } from './slot-row';

export function DaySchedule({ day }: { readonly day: Schemas['ShopSlotDay'] }): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatLongDate } = useFormatter();
  const isOnline = useIsOnline();
  const setDayOff = useSetDayOff();
  const state = getDayState(day);
  const slots = day.isDayOff ? [] : day.slots;

  return (
    <>
      <Card flush>
        <Column gap="xs" style={styles.header}>
          <AppText variant="heading" role="heading">
            {formatLongDate(day.date)}
          </AppText>
          <AppText variant="secondary">{t(`day.messages.${state}`)}</AppText>
        </Column>
        {slots.map((slot) => (
          <Fragment key={slot.start}>
            <Divider />
            <SlotRow slot={slot} />
          </Fragment>
        ))}
      </Card>
      <ErrorNotice error={setDayOff.error} />
      {state !== 'closed' && (
        <Button
          compact
          variant="ghost"
          label={t(day.isDayOff ? 'day.reopen' : 'day.close')}
          disabled={!isOnline}
          loading={setDayOff.isPending}
          onPress={() => setDayOff.mutate({ date: day.date, isDayOff: !day.isDayOff })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
});
