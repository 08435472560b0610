import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Handshake from 'lucide-react-native/icons/handshake';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { Schemas } from '../../../core/api/types';

export const CHARTER_ICONS: Record<Schemas['CharterItem'], LucideIcon> = {
  active_business: Store,
  liability_insurance: Umbrella,
  displayed_rates: Tag,
  extra_work_consent: Handshake,
  workmanship_warranty: BadgeCheck,
  timely_reply: Clock,
};
