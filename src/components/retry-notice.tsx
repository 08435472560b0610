import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../core/api/use-error-message';
import { Button } from './button';
import { Notice } from './notice';

interface RetryNoticeProps {
  readonly title?: string;
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** The failure of one section, on a screen whose other content stays usable. */
export function RetryNotice({ title, error, onRetry }: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice tone="neutral" title={title} message={getErrorMessage(error)}>
      <Button
        compact
        variant="secondary"
        icon={RotateCw}
        label={t('actions.retry')}
        onPress={onRetry}
      />
    </Notice>
  );
}
