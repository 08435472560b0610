import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { CarProfile } from '../../../components/car-profile';
import { colors, radii } from '../../../theme/tokens';

const TICK_OFFSETS = [-27, -18, -9, 9, 18, 27];

/** A scratched door in a camera's viewfinder, and the price that comes of it. */
export function HeroIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 318 128">
        <Rect width={318} height={128} rx={radii.field} fill={colors.primary} />
        <Circle cx={92} cy={54} r={42} fill={colors.accent} opacity={0.16} />
        <Ellipse cx={110} cy={112} rx={98} ry={5} fill={colors.primaryPressed} />
        <G transform="translate(-4 -22) scale(1.04)" fill="none" strokeLinecap="round">
          <CarProfile />
          <Path d="M113 99l7-3 4 2 8-4M117 103l10-2.5" stroke={colors.warning} strokeWidth={2} />
          <Path
            d="M108 92v-3q0-4 4-4h3M138 92v-3q0-4-4-4h-3M108 103v2q0 4 4 4h3M138 103v2q0 4-4 4h-3"
            stroke={colors.star}
            strokeWidth={2.5}
          />
        </G>
        <Path
          d="M146 50C164 28 188 26 214 34"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        <G transform="translate(262 41)" fill="none" strokeLinecap="round">
          <Rect x={-42} y={-27} width={84} height={54} rx={12} fill={colors.surface} />
          <Circle cx={-21} cy={-8} r={11} fill={colors.successTint} />
          <Path
            d="M-17-12a5.5 5.5 0 1 0 0 8M-28-9.5h7M-28-6.5h7"
            stroke={colors.success}
            strokeWidth={1.7}
          />
          <Path d="M-2-12h31" stroke={colors.text} strokeWidth={5} />
          <Path d="M-3-3h20" stroke={colors.border} strokeWidth={4} />
          {TICK_OFFSETS.map((x) => (
            <Path key={x} d={`M${x} 14v5`} stroke={colors.borderStrong} strokeWidth={1.5} />
          ))}
          <Path d="M0 10v9" stroke={colors.surfaceDark} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 318 / 128 },
});
