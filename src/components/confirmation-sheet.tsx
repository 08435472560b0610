import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './app-text';
import { Button } from './button';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
  /** The state of the write that `onConfirm` starts, when there is one. */
  readonly mutation?: { readonly isPending: boolean; readonly error: Error | null };
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  mutation,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <ErrorNotice error={mutation?.error ?? null} />
      <Button
        variant="danger"
        label={confirmLabel}
        loading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button variant="ghost" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
}
