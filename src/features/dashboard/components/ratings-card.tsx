import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';

const STAR_VALUES = [5, 4, 3, 2, 1];

interface RatingsCardProps {
  /** The number of ratings of 1 to 5 stars. */
  readonly starCounts: readonly number[];
  readonly onOpenReviews: () => void;
}

export function RatingsCard({ starCounts, onOpenReviews }: RatingsCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const totalCount = starCounts.reduce((sum, count) => sum + count, 0);

  function renderBar(stars: number): ReactElement {
    const count = starCounts[stars - 1] ?? 0;
    return (
      <Row key={stars} accessible role="img" aria-label={t('ratings.row', { stars, count })}>
        <Row gap="xs">
          <AppText variant="secondaryStrong">{stars}</AppText>
          <Star size={sizes.iconSmall} color={colors.star} fill={colors.star} />
        </Row>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
        </View>
        <AppText variant="secondary" align="right" style={styles.count}>
          {count}
        </AppText>
      </Row>
    );
  }

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('ratings.title')}
      </AppText>
      {totalCount === 0 ? (
        <AppText variant="secondary">{t('ratings.empty')}</AppText>
      ) : (
        <>
          <Column gap="xs">{STAR_VALUES.map(renderBar)}</Column>
          <Button compact variant="secondary" label={t('ratings.open')} onPress={onOpenReviews} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: spacing.sm,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
  },
  fill: { height: '100%', backgroundColor: colors.primary, borderRadius: radii.pill },
  count: { minWidth: spacing.xxl },
});
