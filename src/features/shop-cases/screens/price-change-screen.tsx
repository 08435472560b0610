import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { FormTextField } from '../../../components/form-text-field';
import { StackHeader } from '../../../components/header';
import { Divider } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import type { ScreenProps } from '../../../core/navigation/routes';
import { NewTotal } from '../../cases/components/new-total';
import { getCurrentTotalCents } from '../../cases/domain/prices';
import { PhotoField } from '../../photos/components/photo-field';
import { useFormPhotos, usePhotoCleanup } from '../../photos/data/use-form-photos';
import { usePhotoUpload } from '../../photos/data/use-photo-upload';
import { CaseSummary } from '../components/case-summary';
import { CommandButton } from '../components/command-button';
import { ReasonField } from '../components/reason-field';
import { ShopCaseLoader } from '../components/shop-case-loader';
import { useReturnToCase } from '../data/use-return-to-case';
import { useShopCaseCommand } from '../data/use-shop-case-command';
import { MAX_CHANGE_CENTS, MIN_CHANGE_CENTS, priceChangeSchema } from '../domain/price-change';

function PriceChangeForm({ shopCase }: { readonly shopCase: Schemas['ShopCase'] }): ReactElement {
  const { submission } = shopCase;
  const { t } = useTranslation('shopCases');
  const { formatPrice } = useFormatter();
  const returnToCase = useReturnToCase(submission.id);
  const sendCommand = useShopCaseCommand(submission.id);
  const form = useForm({
    resolver: zodResolver(priceChangeSchema),
    defaultValues: { amountCents: '', reason: '', photos: [] },
  });
  const photoList = useFormPhotos(form);
  const sendWithPhotos = usePhotoUpload(photoList, 'message');
  usePhotoCleanup(form);
  const mutation = useFormMutation({
    form,
    mutationFn: ({ photos, ...fields }) =>
      sendWithPhotos(photos, (photoKeys) =>
        sendCommand({ action: 'request_price_change', body: { ...fields, photoKeys } }),
      ),
    onSuccess: returnToCase,
  });
  const amountText = useWatch({ control: form.control, name: 'amountCents' });
  const extraCents = priceChangeSchema.shape.amountCents.safeParse(amountText).data ?? 0;

  return (
    <Screen
      header={<StackHeader title={t('actions.request_price_change')} />}
      footer={
        <CommandButton
          submissionId={submission.id}
          action="request_price_change"
          mutation={mutation}
          label={t('priceChange.submit')}
          onClose={returnToCase}
        />
      }
    >
      <CaseSummary shopCase={shopCase} />
      <Card>
        <FormTextField
          control={form.control}
          name="amountCents"
          label={t('priceChange.amount')}
          inputMode="decimal"
          errorMessages={{
            required: t('acceptance.priceInvalid'),
            invalid: t('acceptance.priceInvalid'),
            out_of_range: t('priceChange.amountOutOfRange', {
              minimum: formatPrice(MIN_CHANGE_CENTS),
              maximum: formatPrice(MAX_CHANGE_CENTS),
            }),
          }}
        />
        <ReasonField control={form.control} name="reason" label={t('priceChange.reason')} />
        <Divider />
        <NewTotal currentCents={getCurrentTotalCents(submission)} extraCents={extraCents} />
      </Card>
      <Card label={t('priceChange.photos')}>
        <AppText variant="heading" role="heading">
          {t('priceChange.photos')}
        </AppText>
        <PhotoField
          list={photoList}
          hint={t('priceChange.photosHint')}
          error={form.formState.errors.photos && t('priceChange.photosRequired')}
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t('priceChange.nextStep')}
      </AppText>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function PriceChangeScreen({ route }: ScreenProps<'PriceChange'>): ReactElement {
  const { t } = useTranslation('shopCases');
  return (
    <ShopCaseLoader
      submissionId={route.params.submissionId}
      title={t('actions.request_price_change')}
    >
      {(shopCase) => <PriceChangeForm shopCase={shopCase} />}
    </ShopCaseLoader>
  );
}
