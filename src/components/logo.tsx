import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme/tokens';

/** The mark of assets/icon.svg. */
export function Logo({ size }: { readonly size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={9} fill={colors.primary} />
      <G fill="none" strokeWidth={2.6} strokeLinecap="round">
        <Path d="M6 20.2C10 19.2 11.2 11 17 11C21.2 11 22.4 16 26 17.2" stroke={colors.surface} />
        <Path d="M12.2 21.2H21" stroke={colors.accent} />
      </G>
    </Svg>
  );
}
