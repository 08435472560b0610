import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { FormTextField } from '../../../components/form-text-field';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services';
import { DiscountFields } from '../components/discount-fields';
import { PeriodFields } from '../components/period-fields';
import { useSaveOffer } from '../data/offer-queries';
import { createOfferValues, offerSchema } from '../domain/offer-form';

const DESCRIPTION_HEIGHT = 92;

export function OfferEditorScreen({ navigation, route }: ScreenProps<'OfferEditor'>): ReactElement {
  const { offer } = route.params;
  const { t } = useTranslation(['offers', 'common']);
  const { platform } = useServices();
  const language = useLanguage();
  // The id is fixed before the first attempt, so that a retry cannot create the offer twice.
  const [offerId] = useState(() => offer?.id ?? platform.createUuid());
  const form = useForm({
    resolver: zodResolver(offerSchema),
    defaultValues: createOfferValues(offer, language),
  });
  const mutation = useFormMutation({
    form,
    mutationFn: useSaveOffer(offerId),
    onSuccess: () => navigation.popTo('Offers'),
  });

  return (
    <Screen
      header={<StackHeader title={t(offer ? 'form.editTitle' : 'create')} />}
      footer={
        <SubmitButton
          label={t(offer ? 'common:actions.save' : 'form.publish')}
          mutation={mutation}
        />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titleExample')}
          errorMessages={{ required: t('form.titleRequired'), too_long: t('form.titleTooLong') }}
        />
        <FormTextField
          control={form.control}
          name="body"
          label={t('form.body')}
          multiline
          inputHeight={DESCRIPTION_HEIGHT}
          errorMessages={{ too_long: t('form.bodyTooLong') }}
        />
      </Card>
      <FormProvider {...form}>
        <DiscountFields />
        <PeriodFields />
      </FormProvider>
      <AppText variant="secondary">{t('form.rule')}</AppText>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
