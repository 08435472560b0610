import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Section } from '../../../components/section';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { getLatestDayOff } from '../domain/days-off';
import { DaysOffForm } from './days-off-form';
import { DaysOffList } from './days-off-list';

interface DaysOffSectionProps {
  readonly daysOff: readonly string[];
  readonly onFormOpen: () => void;
}

export function DaysOffSection({ daysOff, onFormOpen }: DaysOffSectionProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { DatePicker } = useServices().platform.views;
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedDate, setPickedDate] = useState<string>();
  const today = getCurrentDate();

  return (
    <Section title={t('daysOff.title')}>
      <Card>
        {daysOff.length === 0 ? (
          <AppText variant="secondary">{t('daysOff.empty')}</AppText>
        ) : (
          <DaysOffList daysOff={daysOff} />
        )}
        {pickedDate ? (
          <DaysOffForm
            initialDate={pickedDate}
            daysOff={daysOff}
            onClose={() => setPickedDate(undefined)}
          />
        ) : (
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={t('daysOff.add')}
            disabled={!isOnline}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Card>
      <DatePicker
        visible={isPickerOpen}
        title={t('daysOff.first')}
        value={today}
        minimumDate={today}
        maximumDate={getLatestDayOff()}
        onSelect={(date) => {
          setPickedDate(date);
          onFormOpen();
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
