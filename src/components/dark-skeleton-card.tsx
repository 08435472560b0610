import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/tokens';
import { Card } from './card';

/** The skeleton of a dark `Card`. It has no shimmer, whose colours are those of a white card. */
export function DarkSkeletonCard(): ReactElement {
  return (
    <Card dark>
      <View style={[styles.block, styles.overline]} />
      <View style={[styles.block, styles.headline]} />
      <View style={[styles.block, styles.detail]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceDarkRaised, borderRadius: radii.small },
  overline: { width: '25%', height: 12 },
  headline: { width: '75%', height: 28 },
  detail: { width: '55%', height: 16 },
});
