import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../core/services';
import { colors, radii, spacing } from '../../../theme/tokens';

const ROWS = [
  { blockCount: 5, height: 80 },
  { blockCount: 3, height: 48 },
  { blockCount: 3, height: 48 },
];

export function CalendarSkeleton(): ReactElement {
  const { Shimmer } = useServices().platform.views;
  return (
    <Shimmer>
      <View>
        {ROWS.map(({ blockCount, height }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {Array.from({ length: blockCount }, (_, index) => (
              <View key={index} style={[styles.block, { height }]} />
            ))}
          </View>
        ))}
      </View>
    </Shimmer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xxxl },
  block: { flex: 1, backgroundColor: colors.surfaceMuted, borderRadius: radii.field },
});
