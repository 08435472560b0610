import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

interface ValueRowProps {
  readonly label: string;
  readonly value: string;
  readonly color?: ColorName;
}

export function ValueRow({ label, value, color }: ValueRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start" justify="space-between">
      <AppText color={color}>{label}</AppText>
      <AppText variant="bodyStrong" color={color} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, maxWidth: '60%' },
});
