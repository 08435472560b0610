import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../core/services';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Card } from './card';

const LINE_WIDTHS = ['100%', '70%', '85%'] as const;

export interface SkeletonCardProps {
  /** Adds a wide block above the first row. */
  readonly hasPhoto?: boolean;
  /** Adds a square at the start of the first row, for an avatar or a thumbnail. */
  readonly hasAvatar?: boolean;
  /** Adds a block at the end of the first row, for a price. */
  readonly hasFigure?: boolean;
  /** The number of lines under the first row. */
  readonly lineCount?: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function SkeletonCard({
  hasPhoto = false,
  hasAvatar = false,
  hasFigure = false,
  lineCount = 0,
  style,
}: SkeletonCardProps): ReactElement {
  const { Shimmer } = useServices().platform.views;
  return (
    <Card style={style}>
      <Shimmer>
        <View style={styles.column}>
          {hasPhoto && <View style={[styles.block, styles.photo]} />}
          <View style={styles.row}>
            {hasAvatar && <View style={[styles.block, styles.avatar]} />}
            <View style={styles.titles}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
            {hasFigure && <View style={[styles.block, styles.figure]} />}
          </View>
          {Array.from({ length: lineCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.block,
                styles.line,
                { width: LINE_WIDTHS[index % LINE_WIDTHS.length] },
              ]}
            />
          ))}
        </View>
      </Shimmer>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
  block: { backgroundColor: colors.surfaceMuted, borderRadius: radii.small },
  photo: { height: 120 },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { width: '80%', height: 16 },
  subtitle: { width: '50%', height: 12 },
  figure: { width: 64, height: 28 },
  line: { height: 16 },
});
