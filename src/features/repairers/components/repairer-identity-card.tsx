import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { PhotoViewer } from '../../../components/photo-viewer';
import { Rating } from '../../../components/rating';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { opacities, spacing } from '../../../theme/tokens';
import { RepairerMetrics } from './repairer-metrics';

// The next photo shows at the edge, which invites a swipe.
const PHOTO_WIDTH_RATIO = 0.82;

function ShopPhotos({ photos }: { readonly photos: readonly Schemas['Photo'][] }): ReactElement {
  const { t } = useTranslation('repairers');
  const [frameWidth, setFrameWidth] = useState(0);
  const [openIndex, setOpenIndex] = useState<number>();
  const width = photos.length > 1 ? frameWidth * PHOTO_WIDTH_RATIO : frameWidth;
  return (
    <View onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.photos}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.key}
            role="button"
            aria-label={t('shopPhoto', { current: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Photo source={photo} size="full" style={[styles.photo, { width }]} />
          </Pressable>
        ))}
      </ScrollView>
      {openIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

interface RepairerIdentityCardProps {
  readonly repairer: Schemas['Repairer'];
  readonly distanceKm: number | undefined;
}

export function RepairerIdentityCard({
  repairer,
  distanceKm,
}: RepairerIdentityCardProps): ReactElement {
  const { formatDistance } = useFormatter();
  const { summary } = repairer;
  return (
    <Card flush>
      {repairer.photos.length > 0 && <ShopPhotos photos={repairer.photos} />}
      <Column style={styles.body}>
        <Row gap="md">
          <Avatar name={summary.businessName} size={52} />
          <Column gap="none" fill>
            <Row gap="xs" wrap>
              <Rating average={summary.ratingAvg} count={summary.ratingCount} />
              {distanceKm !== undefined && (
                <AppText variant="secondary">· {formatDistance(distanceKm)}</AppText>
              )}
            </Row>
            <AppText variant="secondary">
              {`${repairer.address}, ${repairer.postcode}\u00A0${summary.city}`}
            </AppText>
          </Column>
        </Row>
        <RepairerMetrics repairer={repairer} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { gap: 2 },
  photo: { height: 160, borderRadius: 0 },
  pressed: { opacity: opacities.pressed },
  body: { padding: spacing.lg },
});
