import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { MenuRow } from '../../../components/menu';
import { unwrapResponse } from '../../../core/api/api-client';
import { useServices } from '../../../core/services';

/** Lets a guest erase the device's requests, on the server and on the phone. */
export function RemoveRequestsRow(): ReactElement {
  const { t } = useTranslation('account');
  const { api, sessionManager } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: async () => {
      await unwrapResponse(api.DELETE('/device/requests'));
      await sessionManager.resetIdentity('requests_removed');
    },
  });

  return (
    <>
      <MenuRow
        destructive
        icon={Trash}
        label={t('removeRequests.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('removeRequests.title')}
        message={t('removeRequests.message')}
        confirmLabel={t('removeRequests.confirm')}
        mutation={removal}
        onConfirm={() => removal.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
