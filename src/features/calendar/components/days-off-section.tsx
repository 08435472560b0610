import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import { Section } from '../../../components/section';
import { addDays, getCurrentDate } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { colors, sizes } from '../../../theme/tokens';
import { useSetDayOff } from '../data/calendar-queries';

const MAX_DAYS_AHEAD = 365;

export function DaysOffSection({ daysOff }: { readonly daysOff: readonly string[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const { DatePicker } = useServices().platform.views;
  const { formatLongDate } = useFormatter();
  const isOnline = useIsOnline();
  const setDayOff = useSetDayOff();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getCurrentDate();

  return (
    <Section title={t('daysOff.title')}>
      <Card>
        {daysOff.length === 0 && <AppText variant="secondary">{t('daysOff.empty')}</AppText>}
        {daysOff.length > 0 && (
          <Column gap="none">
            {daysOff.map((date) => (
              <Row key={date} gap="md">
                <CalendarOff size={sizes.icon} color={colors.primary} />
                <Column fill>
                  <AppText variant="bodyStrong">{formatLongDate(date)}</AppText>
                </Column>
                <IconButton
                  icon={X}
                  label={t('daysOff.remove', { date: formatLongDate(date) })}
                  disabled={!isOnline || setDayOff.isPending}
                  onPress={() => setDayOff.mutate({ date, isDayOff: false })}
                />
              </Row>
            ))}
          </Column>
        )}
        <ErrorNotice error={setDayOff.error} />
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t('daysOff.add')}
          disabled={!isOnline}
          loading={setDayOff.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <DatePicker
        visible={isPickerOpen}
        title={t('daysOff.add')}
        // A holiday is entered day by day, so the picker reopens at the latest one.
        value={setDayOff.variables?.date ?? today}
        minimumDate={today}
        maximumDate={addDays(today, MAX_DAYS_AHEAD)}
        onSelect={(date) => setDayOff.mutate({ date, isDayOff: true })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
