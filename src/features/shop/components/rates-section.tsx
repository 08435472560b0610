import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { addTax } from '../../../core/format/tax';
import { useFormatter } from '../../../core/format/use-formatter';
import { parseEuroAmount } from '../../../core/forms/euro-amount';
import { useShopFormContext } from '../data/use-shop-form';
import {
  HOURLY_RATE_NAMES,
  MAX_MARKUP_PERCENT,
  RATE_BOUNDS,
  ratesSchema,
  type HourlyRateName,
} from '../domain/rates';
import { PricePreviewCard } from './price-preview-card';

function HourlyRateField({ name }: { readonly name: HourlyRateName }): ReactElement {
  const { t } = useTranslation('shop');
  const { formatPrice } = useFormatter();
  const { control } = useShopFormContext();
  const cents = parseEuroAmount(useWatch({ control, name: `rates.${name}` }));
  const [minimum, maximum] = RATE_BOUNDS[name].map(formatPrice);
  return (
    <FormTextField
      control={control}
      name={`rates.${name}`}
      label={t('rates.hourlyLabel', { name: t(`rates.names.${name}`) })}
      hint={name === 'paintRateCents' ? t('rates.paintHint') : undefined}
      inputMode="decimal"
      returnKeyType="done"
      errorMessages={{
        invalid: t('rates.invalid'),
        out_of_range: t('rates.outOfRange', { minimum, maximum }),
      }}
      trailing={
        <AppText variant="secondaryStrong" color="textSecondary">
          {cents ? t('rates.withTax', { amount: formatPrice(addTax(cents)) }) : '€'}
        </AppText>
      }
    />
  );
}

export function RatesSection(): ReactElement {
  const { t } = useTranslation('shop');
  const { control } = useShopFormContext();
  const rates = ratesSchema.safeParse(useWatch({ control, name: 'rates' })).data;
  const markupError = t('rates.markupInvalid', { maximum: MAX_MARKUP_PERCENT });
  return (
    <>
      <Card>
        {HOURLY_RATE_NAMES.map((name) => (
          <HourlyRateField key={name} name={name} />
        ))}
        <FormTextField
          control={control}
          name="rates.markupPct"
          label={t('rates.names.markupPct')}
          inputMode="numeric"
          returnKeyType="done"
          errorMessages={{ required: markupError, invalid: markupError, out_of_range: markupError }}
          trailing={
            <AppText variant="secondaryStrong" color="textSecondary">
              %
            </AppText>
          }
        />
      </Card>
      <PricePreviewCard rates={rates} />
    </>
  );
}
