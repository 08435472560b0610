import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { spacing } from '../../../theme/tokens';
import { ShopStatusBadge } from './shop-status-badge';

export function ShopSummaryCard({ shop }: { readonly shop: Schemas['Shop'] }): ReactElement {
  const [photo] = shop.photos;
  return (
    <Card flush>
      {photo && <Photo source={photo} size="full" style={styles.photo} />}
      <Column gap="xs" style={styles.body}>
        <AppText variant="title">{shop.businessName}</AppText>
        <Row justify="space-between">
          <AppText variant="secondary">{`${shop.address}\n${shop.postcode} ${shop.city}`}</AppText>
          <Column>
            <ShopStatusBadge status={shop.status} />
          </Column>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.2, borderRadius: 0 },
  body: { padding: spacing.lg, paddingTop: spacing.md },
});
