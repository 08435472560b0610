import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

/** A car window in Lucide's style, which has none. */
export const WindscreenIcon: LucideIcon = forwardRef<Svg, LucideProps>(function WindscreenIcon(
  { size = 24, color },
  ref,
) {
  return (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M5 6.5c4.5-2 9.5-2 14 0l3 11.5c-6.5 1.5-13.5 1.5-20 0zM8 13l3-4M12 14.5l3.5-4.5"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
