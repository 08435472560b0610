import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field';
import { MAX_REASON_LENGTH } from '../domain/reason';

const REASON_HEIGHT = 92;

interface ReasonFieldProps<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
  readonly label: string;
}

/** A form field for `reasonTextSchema`. */
export function ReasonField<Values extends FieldValues, Output>(
  fieldProps: ReasonFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('shopCases');
  return (
    <FormTextField
      {...fieldProps}
      multiline
      inputHeight={REASON_HEIGHT}
      hint={t('reason.hint')}
      errorMessages={{
        required: t('reason.required'),
        too_long: t('reason.tooLong', { limit: MAX_REASON_LENGTH }),
      }}
    />
  );
}
