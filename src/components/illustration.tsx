import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors, radii, tones, type Tone } from '../theme/tokens';

const WIDTH = 220;
const HEIGHT = 140;
const WHEEL_CENTRES = [62, 158];

interface IllustrationProps {
  /** Shown in a bubble above the car, to say what the state is about. */
  readonly icon: LucideIcon;
  readonly tone?: Tone;
}

/** The car in profile that every empty, error and offline state shares. */
export function Illustration({ icon: Icon, tone = 'info' }: IllustrationProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={104} cy={72} r={66} fill={colors.primaryTint} />
        <Ellipse cx={110} cy={129} rx={96} ry={5} fill={colors.border} />
        <G stroke={colors.text} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
          <Path
            d="M26 114c-5 0-8-3-8-8V92c0-6 3-10 8-13l17-17c5-5 11-7 18-7h48c8 0 14 2 20 7l21 17 35 6c10 2 17 8 17 17v5c0 4-3 7-7 7z"
            fill={colors.surface}
          />
          <Path d="M43 79l10-11c3-3 6-4 10-4h22v15z" fill={colors.accent} />
          <Path d="M93 64h16c5 0 10 1 14 5l12 10H93z" fill={colors.accent} />
          <Path d="M89 86v22M97 89h9M19 92h9" fill="none" />
        </G>
        <Rect x={186} y={92} width={12} height={6} rx={3} fill={colors.star} />
        {WHEEL_CENTRES.map((centreX) => (
          <G key={centreX}>
            <Circle cx={centreX} cy={113} r={16} fill={colors.surfaceDark} />
            <Circle cx={centreX} cy={113} r={7} fill={colors.primaryTint} />
          </G>
        ))}
      </Svg>
      <View style={[styles.bubble, { backgroundColor: colors[background] }]}>
        <Icon size={26} color={colors[foreground]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  bubble: {
    position: 'absolute',
    top: 4,
    right: 22,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    borderWidth: 4,
    borderRadius: radii.pill,
  },
});
