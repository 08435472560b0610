import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../core/i18n/use-language';
import { colors } from '../../theme/tokens';
import type { DatePickerProps } from '../platform';

const MONDAY = 1;

// The pickers work in the phone's time zone, in which a date-time without an offset is parsed.
function getPickerDates({ value, minimumDate, maximumDate }: DatePickerProps): {
  value: Date;
  minimumDate: Date;
  maximumDate?: Date;
} {
  return {
    value: new Date(`${value}T12:00:00`),
    minimumDate: new Date(`${minimumDate}T00:00:00`),
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}

/** Returns the day that the phone shows for `date`, which can differ from its day in UTC. */
function getCalendarDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

function AndroidDatePicker(props: DatePickerProps): null {
  const { visible, onSelect, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => {
        onSelect(getCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (visible) {
      openDialog();
    }
  }, [visible]);

  return null;
}

// The calendar also reports a date when its month wheel turns, so a button confirms the choice.
function IosCalendar(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [date, setDate] = useState(props.value);
  return (
    <>
      <DateTimePicker
        {...getPickerDates({ ...props, value: date })}
        aria-label={props.title}
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        locale={language}
        onValueChange={(_event, pickedDate) => setDate(getCalendarDate(pickedDate))}
        style={styles.calendar}
      />
      <Button
        label={t('actions.confirm')}
        onPress={() => {
          props.onSelect(date);
          props.onClose();
        }}
      />
    </>
  );
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <IosCalendar {...props} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
