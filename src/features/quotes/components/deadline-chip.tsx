import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/chip';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { useServices } from '../../../core/services';

interface DeadlineChipProps {
  readonly deadline: string | undefined;
  readonly disabled: boolean;
  /** Receives undefined when the driver removes the deadline. */
  readonly onChange: (deadline: string | undefined) => void;
}

export function DeadlineChip({ deadline, disabled, onChange }: DeadlineChipProps): ReactElement {
  const { t } = useTranslation('estimate');
  const { DatePicker } = useServices().platform.views;
  const { formatDayMonth } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getCurrentDate();

  return (
    <View>
      <Chip
        icon={CalendarClock}
        label={
          deadline
            ? t('details.neededBy', { date: formatDayMonth(deadline) })
            : t('details.addDeadline')
        }
        disabled={disabled}
        removal={
          deadline
            ? { label: t('details.removeDeadline'), onPress: () => onChange(undefined) }
            : undefined
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePicker
        visible={isPickerOpen}
        title={t('details.deadline')}
        value={deadline && deadline > today ? deadline : today}
        minimumDate={today}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
