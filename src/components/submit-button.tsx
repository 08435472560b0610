import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './notice';
import { hasErrorCode } from '../core/api/api-error';
import type { FormMutation } from '../core/forms/use-form-mutation';
import { useIsOnline } from '../core/query/use-is-online';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  readonly mutation: FormMutation;
}

/** A form's primary action, under its latest failure. It offers a retry when one can succeed. */
export function SubmitButton({
  label,
  variant,
  disabled = false,
  mutation: { submit, isPending, error },
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canRetry = hasErrorCode(
    error,
    'unreachable',
    'timeout',
    'internal',
    'server_busy',
    'storage_full',
  );
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={canRetry ? t('actions.retry') : label}
        variant={variant}
        disabled={disabled || !isOnline}
        loading={isPending}
        onPress={submit}
      />
    </>
  );
}
