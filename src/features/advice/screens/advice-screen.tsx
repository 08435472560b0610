import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import { WeatherCard } from '../../weather/components/weather-card';
import { CategoryCard } from '../components/category-card';
import { useArticles } from '../data/article-queries';
import { CATEGORIES } from '../domain/categories';

const SKELETON = [1, 2, 3].map((row) => <SkeletonCard key={row} hasAvatar lineCount={2} />);

export function AdviceScreen(): ReactElement {
  const { t } = useTranslation(['advice', 'common']);
  const query = useArticles();
  return (
    <Screen query={query} header={<TabHeader title={t('common:tabs.advice')} />}>
      <WeatherCard />
      <QueryState query={query} skeleton={SKELETON}>
        {(articles) =>
          articles.length === 0 ? (
            <EmptyState icon={BookOpen} title={t('empty.title')} message={t('empty.message')}>
              <Button
                variant="secondary"
                label={t('empty.refresh')}
                loading={query.isFetching}
                onPress={() => void query.refetch()}
              />
            </EmptyState>
          ) : (
            CATEGORIES.map((category) => (
              <CategoryCard
                key={category}
                category={category}
                articles={articles.filter((article) => article.category === category)}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
