import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import type { Schemas } from '../../../core/api/types';

const APPEARANCES = {
  pending: { tone: 'warning', icon: Hourglass },
  approved: { tone: 'success', icon: ShieldCheck },
  rejected: { tone: 'danger', icon: CircleX },
  suspended: { tone: 'danger', icon: Ban },
} as const;

export function ShopStatusBadge({
  status,
}: {
  readonly status: Schemas['RepairerStatus'];
}): ReactElement {
  const { t } = useTranslation('shop');
  return <Badge {...APPEARANCES[status]} label={t(`statuses.${status}`)} />;
}
