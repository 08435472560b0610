import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/button';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import type { Schemas } from '../../../core/api/types';
import { hasUserContent } from '../../estimate/domain/draft';
import { useDraftStore } from '../../estimate/store/draft-context';

interface EditItemsButtonProps extends Pick<ButtonProps, 'variant'> {
  readonly request: Schemas['RepairRequest'];
}

/** Opens the request in Damages, and asks first when that would discard another estimate. */
export function EditItemsButton({ request, variant }: EditItemsButtonProps): ReactElement {
  const { t } = useTranslation(['cases', 'estimate']);
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function editItems(): void {
    setIsConfirming(false);
    draftStore.loadRequest(request);
    navigation.navigate('Damages');
  }

  function requestEdit(): void {
    const draft = draftStore.getDraft();
    if (draft && draft.id !== request.id && draft.items.some(hasUserContent)) {
      setIsConfirming(true);
    } else {
      editItems();
    }
  }

  return (
    <>
      <Button
        variant={variant}
        icon={Pencil}
        label={t('actions.editItems')}
        onPress={requestEdit}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('replaceDraft.title')}
        message={t('estimate:start.discardMessage')}
        confirmLabel={t('replaceDraft.confirm')}
        cancelLabel={t('estimate:start.keep')}
        onConfirm={editItems}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
