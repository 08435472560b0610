import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { colors, sizes } from '../../../theme/tokens';
import { listUsablePhotos } from '../domain/draft';
import { useDraft } from '../store/draft-context';
import { PendingAssessmentCard } from './pending-assessment-card';

export function AnalysisProgress(): ReactElement {
  const { t } = useTranslation('estimate');
  const items = useDraft()?.items ?? [];
  const photos = items.flatMap(listUsablePhotos);
  const total = photos.length;
  const uploadedCount = photos.filter((photo) => photo.key).length;
  const status =
    uploadedCount < total
      ? t('analysis.uploading', { current: uploadedCount + 1, total })
      : t('analysis.assessing');

  return (
    <>
      <Card>
        <Row gap="md" accessible role="progressbar" aria-label={status}>
          <View style={styles.ring}>
            <Circle
              size={52}
              thickness={4}
              borderWidth={0}
              strokeCap="round"
              // One step for the start, one for each photo, and one for the assessment.
              progress={(uploadedCount + 1) / (total + 2)}
              color={colors.primary}
              unfilledColor={colors.primaryTint}
            />
            <View style={styles.icon}>
              <ScanSearch size={sizes.iconLarge} color={colors.primary} />
            </View>
          </View>
          <Column gap="none" fill>
            <AppText variant="heading">{t('analysis.progressTitle')}</AppText>
            <AppText variant="secondary">{status}</AppText>
          </Column>
        </Row>
      </Card>
      {items.map((item) => (
        <PendingAssessmentCard key={item.id} item={item} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
