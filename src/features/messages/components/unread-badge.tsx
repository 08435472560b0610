import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';

/** Renders nothing when `count` is 0. */
export function UnreadBadge({ count }: { readonly count: number }): ReactElement | null {
  const { t } = useTranslation('messages');
  return count > 0 ? (
    <Badge tone="danger" icon={MessageCircle} label={t('unread', { count })} />
  ) : null;
}
