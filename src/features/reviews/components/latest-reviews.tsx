import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Section } from '../../../components/section';
import { SkeletonCard } from '../../../components/skeleton-card';
import { useReviews } from '../data/review-queries';
import { ReviewCard } from './review-card';

const LATEST_REVIEW_COUNT = 2;

/** Renders nothing for a repairer without reviews. The Reviews screen explains a failed load. */
export function LatestReviews({
  repairerId,
}: {
  readonly repairerId: string;
}): ReactElement | null {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { data: reviews, isLoading } = useReviews(repairerId);
  if (reviews?.length === 0) {
    return null;
  }
  return (
    <Section title={t('title')}>
      {isLoading && <SkeletonCard lineCount={1} />}
      {reviews?.slice(0, LATEST_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      <Button
        compact
        variant="secondary"
        label={t('seeAll')}
        onPress={() => navigation.navigate('Reviews', { repairerId })}
      />
    </Section>
  );
}
