import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../core/api/types';
import { TextField, type TextFieldProps } from './text-field';

type FieldErrorCode = Schemas['FieldErrorCode'];

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
  /** Replaces the generic text of an error code with one that names this field's rule. */
  readonly errorMessages?: Partial<Record<FieldErrorCode, string>>;
}

/**
 * A text field of a react-hook-form form. The message of a form error is a `FieldErrorCode`, whether
 * it comes from the zod schema or from the server. The `error` prop shows when the form has none.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('errors');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  const formError =
    errorCode && (errorMessages?.[errorCode] ?? t(`fields.${errorCode}`, t('fields.invalid')));

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={formError ?? error}
      {...fieldProps}
    />
  );
}
