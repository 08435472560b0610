import type { LucideIcon } from 'lucide-react-native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Schemas } from '../../../core/api/types';

/** In display order: what a driver needs just after a collision comes first. */
export const CATEGORIES = [
  'accident_report',
  'fault_sharing',
  'maintain',
  'safety',
  'sell',
] as const satisfies readonly Schemas['ArticleCategory'][];

export const CATEGORY_ICONS: Record<Schemas['ArticleCategory'], LucideIcon> = {
  accident_report: ClipboardPen,
  fault_sharing: Scale,
  maintain: Wrench,
  safety: ShieldCheck,
  sell: KeyRound,
};
