import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { DateField } from '../../../components/date-field';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { getEarliestEndDate, type OfferValues } from '../domain/offer-form';

export function PeriodFields(): ReactElement {
  const { t } = useTranslation(['offers', 'errors']);
  const { control } = useFormContext<OfferValues>();
  const from = useController({ control, name: 'from', rules: { deps: 'to' } });
  const to = useController({ control, name: 'to' });
  return (
    <Card>
      <DateField
        label={t('form.from')}
        value={from.field.value}
        minimumDate={getCurrentDate()}
        error={from.fieldState.error && t('errors:fields.invalid')}
        onChange={from.field.onChange}
      />
      <DateField
        label={t('form.to')}
        value={to.field.value}
        minimumDate={getEarliestEndDate(from.field.value)}
        error={to.fieldState.error && t('form.toError')}
        onChange={to.field.onChange}
      />
    </Card>
  );
}
