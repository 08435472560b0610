import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { IconTile } from '../../../components/icon-tile';
import { useIsCompact } from '../../../components/use-is-compact';
import { WindscreenIcon } from '../../../components/windscreen-icon';
import type { Schemas } from '../../../core/api/types';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import {
  CAPTURE_SCENES,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type CaptureScene,
} from '../domain/capture-scenes';
import { CarDrawing } from './car-drawing';

type Reason = Schemas['Reason'];

const ICONS: Record<Reason, LucideIcon> = {
  impact: Zap,
  lease_return: KeyRound,
  renovation: Sparkles,
  glass: WindscreenIcon,
  appraisal: ClipboardCheck,
};

const SCENES: Record<Reason, CaptureScene> = {
  impact: CAPTURE_SCENES.right_door,
  lease_return: CAPTURE_SCENES.rear_bumper,
  renovation: CAPTURE_SCENES.wing,
  glass: CAPTURE_SCENES.windscreen,
  appraisal: CAPTURE_SCENES.other,
};

/** A compact window has room for the icon only. */
export function ReasonIllustration({ reason }: { readonly reason: Reason }): ReactElement {
  const isCompact = useIsCompact();
  const Icon = ICONS[reason];
  if (isCompact) {
    return <IconTile icon={Icon} />;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`-6 -12 ${SCENE_WIDTH + 12} ${SCENE_HEIGHT}`}>
        <CarDrawing scene={SCENES[reason]} panelColor={colors.primary} strokeWidth={2} />
      </Svg>
      <View style={styles.bubble}>
        <Icon size={sizes.iconSmall} color={colors.textOnDark} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 88, height: 76, backgroundColor: colors.primaryTint, borderRadius: radii.field },
  bubble: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: 5,
    backgroundColor: colors.surfaceDark,
    borderColor: colors.surface,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
