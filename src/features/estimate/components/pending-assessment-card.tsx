import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { useServices } from '../../../core/services';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { getPhotoId } from '../../photos/domain/draft-photo';
import { listUsablePhotos, type DraftItem } from '../domain/draft';
import { ASSESSMENT_PHOTO_HEIGHT } from './assessment-card';
import { ScanLine } from './scan-line';

/** The layout of an `AssessmentCard`, with the item's photos, while the analysis runs. */
export function PendingAssessmentCard({ item }: { readonly item: DraftItem }): ReactElement {
  const { t } = useTranslation('damage');
  const { Shimmer } = useServices().platform.views;
  return (
    <Card flush>
      <Row style={styles.photos}>
        {listUsablePhotos(item).map((photo) => (
          <Photo key={getPhotoId(photo)} source={photo} size="full" style={styles.photo} />
        ))}
        <ScanLine height={ASSESSMENT_PHOTO_HEIGHT} />
      </Row>
      <Column gap="xs" style={styles.body}>
        <AppText variant="secondary">{t(`areas.${item.area}`)}</AppText>
        <Shimmer>
          <View style={styles.blocks}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.severity]} />
          </View>
        </Shimmer>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { gap: 2, overflow: 'hidden' },
  photo: { flex: 1, height: ASSESSMENT_PHOTO_HEIGHT, borderRadius: 0 },
  body: { padding: spacing.lg, paddingTop: spacing.md },
  blocks: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceMuted, borderRadius: radii.small },
  title: { width: '40%', height: 22 },
  severity: { height: sizes.touchTarget },
});
