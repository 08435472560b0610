import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { colors } from '../../theme/tokens';
import type { ShimmerProps } from '../platform';

export function Shimmer({ children }: ShimmerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <SkeletonPlaceholder
      enabled={!isMotionReduced}
      backgroundColor={colors.surfaceMuted}
      highlightColor={colors.surface}
      speed={1200}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
