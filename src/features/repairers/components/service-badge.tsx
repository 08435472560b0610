import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { WindscreenIcon } from '../../../components/windscreen-icon';
import type { Schemas } from '../../../core/api/types';

export const SERVICE_ICONS: Record<Schemas['Service'], LucideIcon> = {
  bodywork: Wrench,
  glass: WindscreenIcon,
  appraisal: ClipboardCheck,
  paintless_dent_repair: Sparkles,
  courtesy_car: Car,
  pickup: Truck,
  weekend: CalendarDays,
};

export function ServiceBadge({ service }: { readonly service: Schemas['Service'] }): ReactElement {
  const { t } = useTranslation('repairers');
  return <Badge icon={SERVICE_ICONS[service]} label={t(`services.${service}`)} />;
}
