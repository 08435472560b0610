import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { useServices } from '../../../core/services';
import { useSession } from '../../../core/session/use-session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const { sessionManager } = useServices();
  const { account, isAttachPending } = useSession();
  const { showBoundary } = useErrorBoundary();
  const [isConfirming, setIsConfirming] = useState(false);
  const role = account?.user.role ?? 'driver';
  const driverMessage = t(isAttachPending ? 'signOut.unattachedMessage' : 'signOut.message');

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={role === 'driver' ? driverMessage : t(`signOut.roleMessages.${role}`)}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => void sessionManager.signOut().catch(showBoundary)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
