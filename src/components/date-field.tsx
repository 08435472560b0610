import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useFormatter } from '../core/format/use-formatter';
import { useServices } from '../core/services';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Column } from './layout';

interface DateFieldProps {
  readonly label: string;
  readonly value: string | undefined;
  /** Shown while `value` is undefined. */
  readonly placeholder?: string;
  readonly minimumDate: string;
  readonly maximumDate?: string;
  readonly error?: string;
  readonly onChange: (date: string) => void;
}

export function DateField({
  label,
  value,
  placeholder,
  minimumDate,
  maximumDate,
  error,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices().platform.views;
  const { formatDayMonthYear } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatDayMonthYear(value) : placeholder;

  return (
    <Column gap="none">
      <Column gap="xs">
        <AppText variant="secondaryStrong" aria-hidden>
          {label}
        </AppText>
        <Pressable
          role="button"
          aria-label={`${label}, ${text}`}
          accessibilityHint={error}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={({ pressed }) => [
            styles.frame,
            pressed && styles.pressed,
            Boolean(error) && styles.invalid,
          ]}
        >
          <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
          <CalendarDays size={sizes.icon} color={colors.primary} />
        </Pressable>
        {error && <FieldError message={error} />}
      </Column>
      <DatePicker
        visible={isPickerOpen}
        title={label}
        value={value && value > minimumDate ? value : minimumDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderColor: colors.borderStrong,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  pressed: { backgroundColor: colors.primaryTint },
  invalid: { borderColor: colors.danger },
});
