import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field';
import type { FieldProps } from './field-props';

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // The iOS password manager pairs a password with the field of this type.
      textContentType="username"
      errorMessages={{
        invalid: t('fields.emailInvalid'),
        duplicate: t('errors:codes.email_in_use'),
      }}
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.name')}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.phone')}
      inputMode="tel"
      autoComplete="tel"
      errorMessages={{ invalid: t('fields.phoneInvalid') }}
      {...props}
    />
  );
}
