import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  readonly gap?: keyof typeof spacing | 'none';
  readonly align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
  /** Takes the space that its siblings leave. */
  readonly fill?: boolean;
}

interface RowProps extends ColumnProps {
  readonly wrap?: boolean;
  readonly justify?: 'center' | 'space-between' | 'flex-end';
}

export function Column({
  gap = 'md',
  align,
  fill,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  return (
    <View
      style={[{ gap: gapSize, alignItems: align }, fill && styles.fill, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  justify,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, { justifyContent: justify }, style]}
      {...columnProps}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
