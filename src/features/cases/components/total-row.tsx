import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Row } from '../../../components/layout';
import { useFormatter } from '../../../core/format/use-formatter';

interface TotalRowProps {
  readonly label: string;
  readonly cents: number;
}

export function TotalRow({ label, cents }: TotalRowProps): ReactElement {
  const { formatPrice } = useFormatter();
  return (
    <Row accessible gap="md" justify="space-between">
      <AppText variant="heading">{label}</AppText>
      <AppText variant="display" style={styles.amount}>
        {formatPrice(cents)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
