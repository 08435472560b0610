import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { FormTextField } from '../../../components/form-text-field';
import { IconButton } from '../../../components/icon-button';
import { Column, Divider, Row } from '../../../components/layout';
import type { RangeValues, TemplateValues } from '../domain/template';
import { countSlots, rangeSchema } from '../domain/template-schema';
import { formatMinutes } from '../domain/time-of-day';
import { TimeField } from './time-field';

interface RangeFieldsProps {
  readonly label: string;
  /** The range's index in the whole week, which the server's field errors also use. */
  readonly index: number;
  readonly values: RangeValues;
  readonly onRemove: () => void;
}

export function RangeFields({ label, index, values, onRemove }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { control } = useFormContext<TemplateValues>();
  const range = rangeSchema.safeParse(values).data;
  const lengthError = t('template.lengthError');
  const capacityError = t('template.capacityError');

  return (
    <Column role="group" aria-label={label}>
      <Divider />
      <Row align="flex-start" gap="md">
        <Column gap="none" fill>
          <TimeField rangeIndex={index} bound="start" />
        </Column>
        <Column gap="none" fill>
          <TimeField rangeIndex={index} bound="end" />
        </Column>
      </Row>
      <Row align="flex-start" gap="md">
        <Column fill>
          <FormTextField
            control={control}
            name={`ranges.${index}.lengthMin`}
            label={t('template.length')}
            inputMode="numeric"
            selectTextOnFocus
            errorMessages={{ invalid: lengthError, out_of_range: lengthError }}
            trailing={<AppText variant="secondary">{t('template.minutes')}</AppText>}
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name={`ranges.${index}.capacity`}
            label={t('template.capacity')}
            inputMode="numeric"
            selectTextOnFocus
            errorMessages={{ invalid: capacityError, out_of_range: capacityError }}
          />
        </Column>
      </Row>
      <Row justify="space-between">
        <AppText variant="secondary">
          {range &&
            t('template.slotCount', {
              count: countSlots(range),
              time: formatMinutes(range.start + (countSlots(range) - 1) * range.lengthMin),
            })}
        </AppText>
        <IconButton icon={Trash} color="danger" label={t('template.remove')} onPress={onRemove} />
      </Row>
    </Column>
  );
}
