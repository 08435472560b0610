import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/button';
import { ErrorNotice, Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import type { FormMutation } from '../../../core/forms/use-form-mutation';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useShopCase } from '../data/shop-case-queries';
import { useCaseTexts } from '../data/use-case-texts';
import { isConflict } from '../data/use-shop-case-command';

interface CommandButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  readonly submissionId: string;
  readonly action: Schemas['ShopCaseAction'];
  readonly mutation: FormMutation;
  /** Closes the form after a conflict has made `action` impossible. */
  readonly onClose: () => void;
}

/** Sends a command and shows its failure. After a conflict, it says what happened to the case. */
export function CommandButton({
  submissionId,
  action,
  mutation,
  onClose,
  ...buttonProps
}: CommandButtonProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const { explainStatus } = useCaseTexts();
  const isOnline = useIsOnline();
  const shopCase = useShopCase(submissionId).data;

  if (isConflict(mutation.error) && shopCase && !shopCase.actions.includes(action)) {
    return (
      <>
        <Notice tone="warning" title={t('conflict.title')} message={explainStatus(shopCase)} />
        <Button label={t('conflict.action')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        {...buttonProps}
        disabled={!isOnline}
        loading={mutation.isPending}
        onPress={mutation.submit}
      />
    </>
  );
}
