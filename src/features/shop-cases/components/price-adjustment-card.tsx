import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { Column } from '../../../components/layout';
import { PriceScale } from '../../../components/price-scale';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { formatPriceInput, parseEuroAmount } from '../../../core/forms/euro-amount';
import { useLanguage } from '../../../core/i18n/use-language';
import { clampPrice, PRICE_STEP_CENTS, type AcceptanceValues } from '../domain/acceptance';
import { ReasonField } from './reason-field';
import { StepButtons } from './step-buttons';

interface PriceAdjustmentCardProps {
  readonly form: UseFormReturn<AcceptanceValues, unknown, Schemas['AcceptanceInput']>;
  readonly quote: Schemas['Quote'];
}

export function PriceAdjustmentCard({ form, quote }: PriceAdjustmentCardProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const language = useLanguage();
  const { formatPercent, formatPrice } = useFormatter();
  const { control } = form;
  const priceCents = parseEuroAmount(useWatch({ control, name: 'price' })) ?? quote.totalCents;
  const changeCents = priceCents - quote.totalCents;
  const isInRange = clampPrice(priceCents, quote) === priceCents;
  const estimate = formatPrice(quote.totalCents);
  const step = formatPrice(PRICE_STEP_CENTS);
  const sign = changeCents > 0 ? '+' : '−';
  const changeAmount = formatPrice(Math.abs(changeCents));
  const changePercent = formatPercent((100 * Math.abs(changeCents)) / quote.totalCents);

  function setPrice(cents: number): void {
    const text = formatPriceInput(clampPrice(cents, quote), language);
    form.setValue('price', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card label={t('acceptance.yourPrice')}>
      <Column gap="none" align="center">
        <AppText variant="overline" role="heading">
          {t('acceptance.yourPrice')}
        </AppText>
        <AppText variant="figure" color={isInRange ? 'text' : 'danger'}>
          {formatPrice(priceCents)}
        </AppText>
        <AppText variant="secondary" align="center" aria-live="polite">
          {changeCents === 0
            ? t('acceptance.unchanged')
            : t('acceptance.change', {
                change: `${sign}${changeAmount} (${changePercent})`,
                estimate,
              })}
        </AppText>
      </Column>
      <PriceScale
        minimumCents={quote.minimumTotalCents}
        maximumCents={quote.maximumTotalCents}
        valueCents={priceCents}
        caption={t('acceptance.range')}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('acceptance.price')}
        inputMode="decimal"
        selectTextOnFocus
        errorMessages={{
          required: t('acceptance.priceInvalid'),
          invalid: t('acceptance.priceInvalid'),
          out_of_range: t('acceptance.priceOutOfRange', {
            minimum: formatPrice(quote.minimumTotalCents),
            maximum: formatPrice(quote.maximumTotalCents),
          }),
        }}
        trailing={
          <StepButtons
            decrementLabel={t('acceptance.lowerPrice', { step })}
            incrementLabel={t('acceptance.raisePrice', { step })}
            onStep={(direction) => setPrice(priceCents + direction * PRICE_STEP_CENTS)}
          />
        }
      />
      {changeCents !== 0 && (
        <>
          <ReasonField
            control={control}
            name="adjustmentReason"
            label={t('acceptance.adjustmentReason')}
          />
          <Button
            compact
            variant="ghost"
            icon={RotateCcw}
            label={t('acceptance.resetPrice', { estimate })}
            onPress={() => setPrice(quote.totalCents)}
          />
        </>
      )}
    </Card>
  );
}
