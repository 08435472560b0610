import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/button';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { hasUserContent } from '../domain/draft';
import { useDraftStore } from '../store/draft-context';

/** Starts an estimate, and asks first when that would discard a draft's photos or notes. */
export function NewEstimateButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation('estimate');
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function startEstimate(): void {
    setIsConfirming(false);
    draftStore.discardDraft();
    navigation.navigate('Reason');
  }

  function requestEstimate(): void {
    if (draftStore.getDraft()?.items.some(hasUserContent)) {
      setIsConfirming(true);
    } else {
      startEstimate();
    }
  }

  return (
    <>
      <Button variant={variant} icon={Camera} label={t('start.action')} onPress={requestEstimate} />
      <ConfirmationSheet
        visible={isConfirming}
        title={t('start.discardTitle')}
        message={t('start.discardMessage')}
        confirmLabel={t('start.discard')}
        cancelLabel={t('start.keep')}
        onConfirm={startEstimate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
