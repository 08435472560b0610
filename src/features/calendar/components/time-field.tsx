import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/button';
import { FormTextField } from '../../../components/form-text-field';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Sheet } from '../../../components/sheet';
import { spacing } from '../../../theme/tokens';
import type { TemplateValues } from '../domain/template';
import { DAY_MINUTES, formatMinutes, parseEndTime, parseTime } from '../domain/time-of-day';

const STEP_MINUTES = 30;

// An earlier time can be typed.
const FIRST_OPTION_MINUTES = 6 * 60;

const OPTIONS = Array.from(
  { length: (DAY_MINUTES - FIRST_OPTION_MINUTES) / STEP_MINUTES },
  (_, index) => FIRST_OPTION_MINUTES + index * STEP_MINUTES,
);

const BOUNDS = {
  start: { parse: parseTime, options: OPTIONS },
  end: { parse: parseEndTime, options: OPTIONS.map((minutes) => minutes + STEP_MINUTES) },
};

interface TimeFieldProps {
  readonly rangeIndex: number;
  readonly bound: keyof typeof BOUNDS;
}

/** A range's start or end, typed or picked. */
export function TimeField({ rangeIndex, bound }: TimeFieldProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { control, setValue, formState } = useFormContext<TemplateValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { parse, options } = BOUNDS[bound];
  const name = `ranges.${rangeIndex}.${bound}` as const;
  const currentMinutes = parse(useWatch({ control, name }));
  const { isSubmitted } = formState;

  function setTime(minutes: number): void {
    setValue(name, formatMinutes(minutes), { shouldDirty: true, shouldValidate: isSubmitted });
  }

  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={t(`template.${bound}`)}
        inputMode="decimal"
        selectTextOnFocus
        onEndEditing={() => currentMinutes !== undefined && setTime(currentMinutes)}
        errorMessages={t('template.timeErrors', { returnObjects: true })}
        trailing={
          <View style={styles.trailing}>
            <IconButton
              icon={Clock}
              color="primary"
              label={t(`template.pick.${bound}`)}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        }
      />
      <Sheet
        visible={isSheetOpen}
        title={t(`template.pick.${bound}`)}
        onClose={() => setIsSheetOpen(false)}
      >
        <Row wrap>
          {options.map((minutes) => (
            <Button
              key={minutes}
              compact
              variant={minutes === currentMinutes ? 'primary' : 'ghost'}
              label={formatMinutes(minutes)}
              style={styles.option}
              onPress={() => {
                setTime(minutes);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  option: { flexGrow: 1, minWidth: '22%', paddingHorizontal: 0 },
});
