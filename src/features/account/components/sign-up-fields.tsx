import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { SignUpValues } from '../domain/credentials';
import { EmailField, NameField, PhoneField } from './contact-fields';
import { createNextKeyProps } from './field-props';
import { PasswordField } from './password-field';

/** The `account` fields of the enclosing `FormProvider`. */
export function SignUpFields(): ReactElement {
  const { control, setFocus } = useFormContext<{ account: SignUpValues }>();
  return (
    <>
      <EmailField
        control={control}
        name="account.email"
        {...createNextKeyProps(() => setFocus('account.password'))}
      />
      <PasswordField
        control={control}
        name="account.password"
        purpose="new"
        {...createNextKeyProps(() => setFocus('account.name'))}
      />
      <NameField
        control={control}
        name="account.name"
        {...createNextKeyProps(() => setFocus('account.phone'))}
      />
      <PhoneField control={control} name="account.phone" returnKeyType="done" />
    </>
  );
}
