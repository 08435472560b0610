import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useRepairer } from '../../repairers/data/repairer-queries';
import { RatingSummary } from '../components/rating-summary';
import { ReviewCard } from '../components/review-card';
import { useReviews } from '../data/review-queries';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactElement {
  const { repairerId } = route.params;
  const { t } = useTranslation('reviews');
  const reviewsQuery = useReviews(repairerId);
  const summary = useRepairer(repairerId).data?.summary;
  return (
    <ListScreen
      header={<StackHeader title={t('title')} />}
      query={reviewsQuery}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReviewCard review={item} />}
      itemSkeleton={{ hasFigure: true, lineCount: 1 }}
      listHeader={summary && <RatingSummary repairer={summary} />}
      empty={<EmptyState icon={Star} title={t('empty.title')} message={t('empty.message')} />}
    />
  );
}
