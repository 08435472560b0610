import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { durations } from '../theme/tokens';

const ENTERING_ANIMATION = FadeIn.duration(durations.fadeMs).reduceMotion(ReduceMotion.System);

/** A view that fades in when it mounts, unless the phone's reduce-motion setting is on. */
export function FadeInView(viewProps: ViewProps): ReactElement {
  return <Animated.View entering={ENTERING_ANIMATION} {...viewProps} />;
}
