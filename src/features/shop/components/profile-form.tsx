import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/header';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import { DiscardGuard } from '../../../components/discard-guard';
import { SubmitButton } from '../../../components/submit-button';
import { usePhotoCleanup } from '../../photos/data/use-form-photos';
import { useSaveShop } from '../data/use-save-shop';
import { useShopForm } from '../data/use-shop-form';
import { listSections, SECTIONS } from '../domain/sections';
import { convertShopToForm } from '../domain/shop-form';
import { getLockedIdentity } from '../domain/shop-status';
import { FieldError } from '../../../components/field-error';
import { FormSection } from './form-section';

export function ProfileForm({ shop }: { readonly shop: Schemas['Shop'] }): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const navigation = useNavigation();
  const form = useShopForm(convertShopToForm(shop, useLanguage()));
  const saveShop = useSaveShop(form);
  const lockedIdentity = getLockedIdentity(shop);
  const isRejected = shop.status === 'rejected';
  const mutation = useFormMutation({
    form,
    // A curator can approve or rename the shop while this form is open.
    mutationFn: (output) => saveShop({ ...output, ...lockedIdentity }),
    onSuccess: () => navigation.navigate('RepairerTabs', { screen: 'Shop' }, { pop: true }),
  });
  const { isDirty, errors } = form.formState;
  const invalidTitles = listSections(Object.keys(errors)).map((section) =>
    t(`sections.${section}.title`),
  );

  usePhotoCleanup(form);

  return (
    <Screen
      header={<StackHeader title={t('profile.title')} />}
      footer={
        <>
          {invalidTitles.length > 0 && (
            <FieldError message={t('profile.invalid', { sections: invalidTitles.join(', ') })} />
          )}
          <SubmitButton
            label={isRejected ? t('profile.resubmit') : t('common:actions.save')}
            disabled={!isDirty && !isRejected}
            mutation={mutation}
          />
        </>
      }
    >
      {isRejected && shop.statusNote && (
        <Notice tone="warning" title={t('issues.noteTitle')} message={shop.statusNote} />
      )}
      <FormProvider {...form}>
        {SECTIONS.map((section) => (
          <Section key={section} title={t(`sections.${section}.title`)}>
            <FormSection section={section} lockedIdentity={lockedIdentity} />
          </Section>
        ))}
      </FormProvider>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
