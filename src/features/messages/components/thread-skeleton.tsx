import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../core/services';
import { colors, radii, spacing } from '../../../theme/tokens';

const BUBBLES = [
  { alignSelf: 'flex-end', width: '70%', height: 76 },
  { alignSelf: 'flex-start', width: '80%', height: 96 },
  { alignSelf: 'flex-end', width: '45%', height: 56 },
] as const;

export function ThreadSkeleton(): ReactElement {
  const { Shimmer } = useServices().platform.views;
  return (
    <Shimmer>
      <View style={styles.column}>
        {BUBBLES.map((layout) => (
          <View key={layout.width} style={[styles.bubble, layout]} />
        ))}
      </View>
    </Shimmer>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  bubble: { backgroundColor: colors.surfaceMuted, borderRadius: radii.card },
});
