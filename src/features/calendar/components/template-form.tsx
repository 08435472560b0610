import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { DiscardGuard } from '../../../components/discard-guard';
import { StackHeader } from '../../../components/header';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useSaveTemplate } from '../data/calendar-queries';
import { useTemplateForm } from '../data/use-template-form';
import {
  copyRanges,
  createNextRange,
  MAX_RANGES_PER_DAY,
  TYPICAL_RANGES,
  WEEKDAYS,
  type Weekday,
} from '../domain/template';
import { CopyDayButton } from './copy-day-button';
import { RangeFields } from './range-fields';
import { WeekdayCard } from './weekday-card';

interface TemplateFormProps {
  readonly savedRanges: readonly Schemas['TemplateRange'][];
  readonly onSaved: () => void;
}

export function TemplateForm({ savedRanges, onSaved }: TemplateFormProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const form = useTemplateForm(savedRanges);
  const { control, formState } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'ranges' });
  const ranges = useWatch({ control, name: 'ranges' });
  const mutation = useFormMutation({ form, mutationFn: useSaveTemplate(), onSuccess: onSaved });
  const rows = fields.map((field, index) => ({
    id: field.id,
    index,
    values: ranges[index] ?? field,
  }));
  const invalidWeekdays = WEEKDAYS.filter((weekday) =>
    rows.some(
      ({ index, values }) => values.weekday === weekday && formState.errors.ranges?.[index],
    ),
  );

  function renderWeekday(weekday: Weekday): ReactElement {
    const dayRows = rows.filter(({ values }) => values.weekday === weekday);
    const dayRanges = dayRows.map(({ values }) => values);
    return (
      <WeekdayCard
        key={weekday}
        weekday={weekday}
        ranges={dayRanges}
        hasError={invalidWeekdays.includes(weekday)}
      >
        {dayRows.map(({ id, index, values }, dayIndex) => (
          <RangeFields
            key={id}
            label={t('template.range', { position: dayIndex + 1 })}
            index={index}
            values={values}
            onRemove={() => remove(index)}
          />
        ))}
        {dayRows.length < MAX_RANGES_PER_DAY && (
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={t('template.add')}
            onPress={() => append(createNextRange(weekday, dayRanges), { shouldFocus: false })}
          />
        )}
        {dayRows.length > 0 && (
          <CopyDayButton
            source={weekday}
            onCopy={(targets) => replace(copyRanges(ranges, weekday, targets))}
          />
        )}
      </WeekdayCard>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('template.title')} />}
      footer={
        <>
          {invalidWeekdays.length > 0 && (
            <Notice
              tone="danger"
              message={t('template.invalidDays', {
                days: invalidWeekdays.map((weekday) => t(`weekdays.${weekday}`)).join(', '),
              })}
            />
          )}
          <SubmitButton label={t('common:actions.save')} mutation={mutation} />
        </>
      }
    >
      <AppText color="textSecondary">{t('template.introduction')}</AppText>
      {rows.length === 0 && (
        <Notice title={t('quickStart.title')} message={t('quickStart.message')}>
          <Button
            compact
            variant="secondary"
            label={t('quickStart.apply')}
            onPress={() => replace(TYPICAL_RANGES)}
          />
        </Notice>
      )}
      <FormProvider {...form}>{WEEKDAYS.map(renderWeekday)}</FormProvider>
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
