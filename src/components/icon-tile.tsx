import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '../theme/tokens';

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
}

export function IconTile({ icon: Icon, tone = 'info' }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon size={22} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
