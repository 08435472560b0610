import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { useCurrentTime } from '../data/use-current-time';
import { calculateCountdown } from '../domain/countdown';

const APPEARANCES = {
  normal: { tone: 'info', icon: Clock, textKey: 'remaining' },
  warning: { tone: 'warning', icon: Clock, textKey: 'remaining' },
  urgent: { tone: 'danger', icon: AlarmClock, textKey: 'urgent' },
  elapsed: { tone: 'danger', icon: AlarmClock, textKey: 'elapsed' },
} as const;

export function CountdownBadge({ deadline }: { readonly deadline: string }): ReactElement {
  const { t } = useTranslation('shopCases');
  const { urgency, hours, minutes } = calculateCountdown(deadline, useCurrentTime());
  const { tone, icon, textKey } = APPEARANCES[urgency];
  const duration =
    hours > 0
      ? t('countdown.hours', { hours, minutes: String(minutes).padStart(2, '0') })
      : t('countdown.minutes', { minutes });
  return <Badge tone={tone} icon={icon} label={t(`countdown.${textKey}`, { duration })} />;
}
