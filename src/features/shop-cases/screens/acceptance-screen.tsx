import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { FormTextField } from '../../../components/form-text-field';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { formatPriceInput, parseEuroAmount } from '../../../core/forms/euro-amount';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import type { ScreenProps } from '../../../core/navigation/routes';
import { CaseSummary } from '../components/case-summary';
import { CommandButton } from '../components/command-button';
import { PriceAdjustmentCard } from '../components/price-adjustment-card';
import { RequestDetailsCard } from '../components/request-details-card';
import { ShopCaseLoader } from '../components/shop-case-loader';
import { StepButtons } from '../components/step-buttons';
import { useReturnToCase } from '../data/use-return-to-case';
import { useShopCaseCommand } from '../data/use-shop-case-command';
import {
  clampRepairDays,
  createAcceptanceSchema,
  estimateRepairDays,
  MAX_REPAIR_DAYS,
} from '../domain/acceptance';

function AcceptanceForm({ shopCase }: { readonly shopCase: Schemas['ShopCase'] }): ReactElement {
  const { id, quote } = shopCase.submission;
  const { t } = useTranslation('shopCases');
  const returnToCase = useReturnToCase(id);
  const language = useLanguage();
  const { formatPrice } = useFormatter();
  const sendCommand = useShopCaseCommand(id);
  const form = useForm({
    resolver: zodResolver(createAcceptanceSchema(quote)),
    defaultValues: {
      repairDays: String(estimateRepairDays(quote)),
      price: formatPriceInput(quote.totalCents, language),
      adjustmentReason: '',
    },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: (body) => sendCommand({ action: 'accept', body }),
    onSuccess: returnToCase,
    fieldNames: { adjustedTotalCents: 'price' },
  });
  const priceCents = parseEuroAmount(useWatch({ control: form.control, name: 'price' }));
  const repairDaysError = t('acceptance.repairDaysInvalid', { limit: MAX_REPAIR_DAYS });

  function stepRepairDays(direction: -1 | 1): void {
    const repairDays = Number.parseInt(form.getValues('repairDays'), 10) || 0;
    form.setValue('repairDays', String(clampRepairDays(repairDays + direction)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('acceptance.title')} />}
      footer={
        <CommandButton
          submissionId={id}
          action="accept"
          mutation={mutation}
          label={
            priceCents === undefined
              ? t('actions.accept')
              : t('acceptance.submit', { price: formatPrice(priceCents) })
          }
          onClose={returnToCase}
        />
      }
    >
      <CaseSummary shopCase={shopCase} />
      <RequestDetailsCard shopCase={shopCase} />
      <PriceAdjustmentCard form={form} quote={quote} />
      <Card>
        <FormTextField
          control={form.control}
          name="repairDays"
          label={t('acceptance.repairDays')}
          hint={t('acceptance.repairDaysHint')}
          inputMode="numeric"
          selectTextOnFocus
          errorMessages={{
            required: repairDaysError,
            invalid: repairDaysError,
            out_of_range: repairDaysError,
          }}
          trailing={
            <StepButtons
              decrementLabel={t('acceptance.fewerDays')}
              incrementLabel={t('acceptance.moreDays')}
              onStep={stepRepairDays}
            />
          }
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t('acceptance.nextStep')}
      </AppText>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function AcceptanceScreen({ route }: ScreenProps<'Acceptance'>): ReactElement {
  const { t } = useTranslation('shopCases');
  return (
    <ShopCaseLoader submissionId={route.params.submissionId} title={t('acceptance.title')}>
      {(shopCase) => <AcceptanceForm shopCase={shopCase} />}
    </ShopCaseLoader>
  );
}
