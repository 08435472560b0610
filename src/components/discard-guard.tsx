import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './confirmation-sheet';

// The header's button and Android's send GO_BACK, and the iOS swipe sends POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a form with unsaved text. Other navigation proceeds. */
export function DiscardGuard({ isDirty }: { readonly isDirty: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setPendingAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmationSheet
      visible={pendingAction !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
