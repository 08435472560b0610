import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../core/api/use-error-message';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  readonly error: unknown;
  readonly onRetry: () => void;
  /** Buttons for alternative actions. */
  readonly children?: ReactNode;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button icon={RotateCw} label={t('actions.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
