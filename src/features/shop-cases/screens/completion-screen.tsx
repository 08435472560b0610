import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { FormTextField } from '../../../components/form-text-field';
import { StackHeader } from '../../../components/header';
import { Column } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { formatPriceInput, parseEuroAmount } from '../../../core/forms/euro-amount';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import type { ScreenProps } from '../../../core/navigation/routes';
import { PhotoField } from '../../photos/components/photo-field';
import { useFormPhotos, usePhotoCleanup } from '../../photos/data/use-form-photos';
import { usePhotoUpload } from '../../photos/data/use-photo-upload';
import { CaseSummary } from '../components/case-summary';
import { CommandButton } from '../components/command-button';
import { LabelList } from '../components/label-list';
import { ShopCaseLoader } from '../components/shop-case-loader';
import { useReturnToCase } from '../data/use-return-to-case';
import { useShopCaseCommand } from '../data/use-shop-case-command';
import { createCompletionSchema } from '../domain/completion';

function CompletionForm({ shopCase }: { readonly shopCase: Schemas['ShopCase'] }): ReactElement {
  const {
    id,
    quote,
    maximumFinalTotalCents: maximumCents = quote.totalCents,
  } = shopCase.submission;
  const { t } = useTranslation('shopCases');
  const language = useLanguage();
  const { formatPrice } = useFormatter();
  const returnToCase = useReturnToCase(id);
  const sendCommand = useShopCaseCommand(id);
  const form = useForm({
    resolver: zodResolver(createCompletionSchema(maximumCents)),
    defaultValues: {
      finalTotalCents: formatPriceInput(maximumCents, language),
      photos: [],
      labels: [],
    },
  });
  const { control } = form;
  const labels = useController({ control, name: 'labels' }).field;
  const photoList = useFormPhotos(form);
  const sendWithPhotos = usePhotoUpload(photoList, 'message');
  usePhotoCleanup(form);
  const mutation = useFormMutation({
    form,
    mutationFn: ({ photos, ...fields }) =>
      sendWithPhotos(photos, (afterPhotoKeys) =>
        sendCommand({ action: 'finish', body: { ...fields, afterPhotoKeys } }),
      ),
    onSuccess: returnToCase,
  });
  const priceCents =
    parseEuroAmount(useWatch({ control, name: 'finalTotalCents' })) ?? maximumCents;
  const maximum = formatPrice(maximumCents);

  return (
    <Screen
      header={<StackHeader title={t('completion.title')} />}
      footer={
        <>
          <AppText variant="secondary" align="center">
            {t('completion.nextStep')}
          </AppText>
          <CommandButton
            submissionId={id}
            action="finish"
            mutation={mutation}
            label={t('completion.submit', { price: formatPrice(priceCents) })}
            onClose={returnToCase}
          />
        </>
      }
    >
      <CaseSummary shopCase={shopCase} />
      <Card>
        <Column gap="none" align="center">
          <AppText variant="figure" color={priceCents > maximumCents ? 'danger' : 'text'}>
            {formatPrice(priceCents)}
          </AppText>
          <AppText variant="secondary">{t('completion.amountDue')}</AppText>
        </Column>
        <FormTextField
          control={control}
          name="finalTotalCents"
          label={t('completion.price')}
          hint={t('completion.priceHint', { maximum })}
          inputMode="decimal"
          selectTextOnFocus
          errorMessages={{
            required: t('acceptance.priceInvalid'),
            invalid: t('acceptance.priceInvalid'),
            out_of_range: t('completion.priceTooHigh', { maximum }),
          }}
        />
      </Card>
      <Section title={t('completion.photos')}>
        <Card>
          <PhotoField list={photoList} hint={t('completion.photosHint')} />
        </Card>
      </Section>
      <LabelList items={shopCase.items} labels={labels.value} onChange={labels.onChange} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function CompletionScreen({ route }: ScreenProps<'Completion'>): ReactElement {
  const { t } = useTranslation('shopCases');
  return (
    <ShopCaseLoader submissionId={route.params.submissionId} title={t('completion.title')}>
      {(shopCase) => (
        // A cached case can predate an approval, which raises the prefilled price.
        <CompletionForm key={shopCase.submission.maximumFinalTotalCents} shopCase={shopCase} />
      )}
    </ShopCaseLoader>
  );
}
