import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_WIDTH = 360;

/** Reports whether the window is narrow for its text size, as on a 320-point phone. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < COMPACT_WINDOW_WIDTH;
}
