import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonCard } from '../../../components/skeleton-card';
import { useServices } from '../../../core/services';
import { colors, radii, spacing } from '../../../theme/tokens';

const DAY_TILES = [1, 2, 3, 4, 5];

export function ScheduleSkeleton(): ReactElement {
  const { Shimmer } = useServices().platform.views;
  return (
    <>
      <Shimmer>
        <View style={styles.strip}>
          {DAY_TILES.map((tile) => (
            <View key={tile} style={styles.tile} />
          ))}
        </View>
      </Shimmer>
      <SkeletonCard lineCount={6} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xxxl },
  tile: { flex: 1, height: 82, backgroundColor: colors.divider, borderRadius: radii.button },
});
