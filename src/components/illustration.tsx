import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { colors, radii, tones, type Tone } from '../theme/tokens';
import { CarProfile } from './car-profile';

const WIDTH = 220;
const HEIGHT = 140;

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
        <Path d="M71 129a66 66 0 1 1 66 0z" fill={colors.primaryTint} />
        <Ellipse cx={110} cy={129} rx={96} ry={5} fill={colors.border} />
        <CarProfile />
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
