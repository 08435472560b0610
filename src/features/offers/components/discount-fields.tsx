import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { SegmentedControl } from '../../../components/segmented-control';
import { addTax } from '../../../core/format/tax';
import { useFormatter } from '../../../core/format/use-formatter';
import { parseEuroAmount } from '../../../core/forms/euro-amount';
import { OFFER_KINDS, type OfferValues } from '../domain/offer-form';

export function DiscountFields(): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { formatPrice } = useFormatter();
  const { control } = useFormContext<OfferValues>();
  const { field: kind } = useController({ control, name: 'kind' });
  const amountCents = parseEuroAmount(useWatch({ control, name: 'amountCents' }));
  const percentError = t('form.percentError');

  return (
    <Card>
      <SegmentedControl
        label={t('form.kind')}
        options={OFFER_KINDS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'pct' && (
        <FormTextField
          control={control}
          name="percent"
          label={t('form.percent')}
          hint={t('form.percentHint')}
          inputMode="numeric"
          errorMessages={{
            required: percentError,
            invalid: percentError,
            out_of_range: percentError,
          }}
          trailing={<AppText color="textSecondary">%</AppText>}
        />
      )}
      {kind.value === 'fixed' && (
        <FormTextField
          control={control}
          name="amountCents"
          label={t('form.amount')}
          hint={t('form.amountHint')}
          inputMode="decimal"
          errorMessages={{
            required: t('form.amountInvalid'),
            invalid: t('form.amountInvalid'),
            out_of_range: t('form.amountError'),
          }}
          trailing={
            <AppText variant="secondaryStrong" color="textSecondary" aria-live="polite">
              {amountCents ? `${formatPrice(addTax(amountCents))} ${t('common:inclTax')}` : '€'}
            </AppText>
          }
        />
      )}
    </Card>
  );
}
