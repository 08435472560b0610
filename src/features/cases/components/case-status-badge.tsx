import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import type { Tone } from '../../../theme/tokens';
import type { CaseStage } from '../domain/case-status';

export const STAGE_APPEARANCES: Record<CaseStage, { tone: Tone; icon: LucideIcon }> = {
  unassigned: { tone: 'neutral', icon: Pencil },
  awaiting_repairer: { tone: 'warning', icon: Clock },
  accepted: { tone: 'success', icon: Check },
  declined: { tone: 'danger', icon: X },
  booked: { tone: 'info', icon: CalendarCheck },
  in_repair: { tone: 'info', icon: Wrench },
  completed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Ban },
  expired: { tone: 'neutral', icon: Hourglass },
};

export function CaseStatusBadge({ stage }: { readonly stage: CaseStage }): ReactElement {
  const { t } = useTranslation('cases');
  return <Badge {...STAGE_APPEARANCES[stage]} label={t(`stages.${stage}`)} />;
}
