import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../core/api/api-error';
import { useErrorMessage } from '../core/api/use-error-message';
import { usePostcode } from '../core/api/use-postcode';
import { AppText } from './app-text';
import { FormTextField } from './form-text-field';

export function isPostcodeError(error: unknown): boolean {
  return hasErrorCode(error, 'postcode_invalid', 'postcode_overseas', 'postcode_unknown');
}

interface PostcodeFieldProps<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
  readonly onSubmitEditing?: () => void;
}

/** A form field for `postcodeSchema` that shows the town, or why the server refuses the code. */
export function PostcodeField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmitEditing,
}: PostcodeFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const getErrorMessage = useErrorMessage();
  const { data: location, error } = usePostcode(useWatch({ control, name }));

  return (
    <FormTextField
      control={control}
      name={name}
      label={t('postcode.label')}
      inputMode="numeric"
      autoComplete="postal-code"
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={onSubmitEditing}
      error={isPostcodeError(error) ? getErrorMessage(error) : undefined}
      errorMessages={{
        required: t('postcode.required'),
        invalid: t('errors:codes.postcode_invalid'),
      }}
      trailing={
        location && (
          <AppText variant="secondaryStrong" color="success" numberOfLines={1} aria-live="polite">
            {location.city}
          </AppText>
        )
      }
    />
  );
}
