import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../src/components/app-text';
import { Column, Divider, Row } from '../../../src/components/layout';
import type { BarChartProps } from '../../../src/platform/platform';
import { radii } from '../../../src/theme/tokens';

const VALUE_LABEL_HEIGHT = 22;

export function BarChart({ bars, width, height }: BarChartProps): ReactElement {
  const unitHeight = (height - VALUE_LABEL_HEIGHT) / Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Row gap="none" style={{ width }}>
      {bars.map(({ label, value, color }, index) => (
        <Column key={index} gap="none" fill>
          <Column gap="xs" align="center" style={[styles.column, { height }]}>
            <AppText variant="caption">{value}</AppText>
            <View style={[styles.bar, { height: value * unitHeight, backgroundColor: color }]} />
          </Column>
          <Divider />
          <AppText variant="secondary" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'flex-end' },
  bar: { width: '76%', borderTopLeftRadius: radii.small, borderTopRightRadius: radii.small },
});
