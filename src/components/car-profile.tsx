import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens';

const WHEEL_CENTRES = [62, 158];

/** The car of the illustrations as SVG elements. It spans x 18 to 202, and stands on y 129. */
export function CarProfile(): ReactElement {
  return (
    <>
      <G stroke={colors.text} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
        <Path
          d="M26 114c-5 0-8-3-8-8V92c0-6 3-10 8-13l17-17c5-5 11-7 18-7h48c8 0 14 2 20 7l21 17 35 6c10 2 17 8 17 17v5c0 4-3 7-7 7z"
          fill={colors.surface}
        />
        <Path d="M43 79l10-11c3-3 6-4 10-4h22v15z" fill={colors.accent} />
        <Path d="M93 64h16c5 0 10 1 14 5l12 10H93z" fill={colors.accent} />
        <Path d="M89 86v22M95 87h8M19 92h9" fill="none" />
      </G>
      <Rect x={186} y={92} width={12} height={6} rx={3} fill={colors.star} />
      {WHEEL_CENTRES.map((centreX) => (
        <G key={centreX}>
          <Circle cx={centreX} cy={113} r={16} fill={colors.surfaceDark} />
          <Circle cx={centreX} cy={113} r={7} fill={colors.primaryTint} />
        </G>
      ))}
    </>
  );
}
