import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';

const SWEEP_DURATION_MS = 1400;

/** A line that moves up and down the top `height` points of its parent, unless motion is reduced. */
export function ScanLine({ height }: { readonly height: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
    }
    return () => cancelAnimation(progress);
  }, [isMotionReduced, progress]);

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height }],
  }));

  return <Animated.View style={[styles.line, offsetStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 14px 5px ${colors.accent}`,
  },
});
