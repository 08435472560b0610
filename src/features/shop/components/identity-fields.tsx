import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '../../../components/form-text-field';
import { createNextKeyProps } from '../../account/components/field-props';
import type { identitySchema } from '../domain/shop-form';

/** The business name and SIRET, in a form whose schema includes `identitySchema`. */
export function IdentityFields(): ReactElement {
  const { t } = useTranslation('shop');
  const { control, setFocus } = useFormContext<z.input<typeof identitySchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label={t('business.name')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        {...createNextKeyProps(() => setFocus('regNumber'))}
      />
      <FormTextField
        control={control}
        name="regNumber"
        label={t('business.siret')}
        hint={t('business.siretHint')}
        inputMode="numeric"
        returnKeyType="done"
        errorMessages={{
          invalid: t('business.siretInvalid'),
          duplicate: t('business.siretDuplicate'),
        }}
      />
    </>
  );
}
