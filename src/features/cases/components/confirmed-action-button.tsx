import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/button';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { useIsOnline } from '../../../core/query/use-is-online';
import type { CaseMutation } from '../data/case-mutations';

interface ConfirmedActionButtonProps<Input> extends Pick<ButtonProps, 'variant' | 'style'> {
  readonly texts: Readonly<Record<'action' | 'title' | 'message' | 'confirm', string>>;
  readonly mutation: CaseMutation<Input>;
  readonly input: Input;
  readonly onSuccess?: () => void;
}

/** A button whose write runs once the driver has confirmed it in a sheet. */
export function ConfirmedActionButton<Input>({
  variant,
  style,
  texts,
  mutation,
  input,
  onSuccess,
}: ConfirmedActionButtonProps<Input>): ReactElement {
  const { t } = useTranslation('cases');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function askForConfirmation(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  function handleSuccess(): void {
    setIsConfirming(false);
    onSuccess?.();
  }

  return (
    <>
      <Button
        variant={variant}
        style={style}
        label={texts.action}
        disabled={!isOnline}
        onPress={askForConfirmation}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        cancelLabel={t('keep')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(input, { onSuccess: handleSuccess })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
