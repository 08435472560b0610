import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/discard-guard';
import { FieldError } from '../../../components/field-error';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { SubmitButton } from '../../../components/submit-button';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useLanguage } from '../../../core/i18n/use-language';
import { usePhotoCleanup } from '../../photos/data/use-form-photos';
import { useSaveShop } from '../data/use-save-shop';
import { useShopForm } from '../data/use-shop-form';
import { listSections, type SectionName } from '../domain/sections';
import { convertShopToForm } from '../domain/shop-form';
import { getLockedIdentity } from '../domain/shop-status';
import { FormSection } from './form-section';

interface ProfileFormProps {
  readonly header: ReactElement;
  readonly shop: Schemas['Shop'];
  /** The sections on screen. The others are saved unchanged. */
  readonly sections: readonly SectionName[];
}

export function ProfileForm({ header, shop, sections }: ProfileFormProps): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const navigation = useNavigation();
  const form = useShopForm({
    values: convertShopToForm(shop, useLanguage()),
    // A field that the repairer has not edited follows an edit made on another phone.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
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
      header={header}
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
        {sections.map((section) => (
          <Section key={section} title={t(`sections.${section}.title`)}>
            <FormSection section={section} lockedIdentity={lockedIdentity} />
          </Section>
        ))}
      </FormProvider>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
