import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { createMailtoUrl } from '../../../core/device/create-mailto-url';
import { useOpenUrl } from '../../../core/device/use-open-url';
import { useServices } from '../../../core/services';

interface SupportButtonProps extends Pick<ButtonProps, 'variant' | 'compact'> {
  readonly subject: string;
}

/** Starts an email to support. Renders nothing in a debug build without a support address. */
export function SupportButton({
  subject,
  ...buttonProps
}: SupportButtonProps): ReactElement | null {
  const { t } = useTranslation('account');
  const { supportEmail } = useServices().platform;
  const { openUrl, hasFailed } = useOpenUrl();
  if (!supportEmail) {
    return null;
  }
  return (
    <>
      <Button
        {...buttonProps}
        icon={LifeBuoy}
        label={t('support.contact')}
        onPress={() => openUrl(createMailtoUrl(supportEmail, subject))}
      />
      {hasFailed && (
        <Notice tone="warning" message={t('support.failed', { email: supportEmail })} />
      )}
    </>
  );
}
