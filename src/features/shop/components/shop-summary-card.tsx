import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import type { Schemas } from '../../../core/api/types';
import { ShopStatusBadge } from './shop-status-badge';

const PHOTO_SIZE = 80;

export function ShopSummaryCard({ shop }: { readonly shop: Schemas['Shop'] }): ReactElement {
  const [photo] = shop.photos;
  return (
    <Card>
      <Row gap="md">
        {photo ? (
          <Photo source={photo} style={styles.photo} />
        ) : (
          <Avatar name={shop.businessName} size={PHOTO_SIZE} />
        )}
        <Column gap="xs" fill>
          <AppText variant="bodyStrong">{shop.businessName}</AppText>
          <AppText variant="secondary">{`${shop.address}\n${shop.postcode} ${shop.city}`}</AppText>
          <ShopStatusBadge status={shop.status} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
});
