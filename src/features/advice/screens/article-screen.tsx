import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { ScreenProps } from '../../../core/navigation/routes';
import { ArticleContent } from '../components/article-content';
import { RelatedArticles } from '../components/related-articles';
import { useArticles } from '../data/article-queries';

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation(['advice', 'common']);
  const query = useArticles({ refetchOnMount: false });
  const { articleId } = route.params;
  const article = query.data?.find(({ id }) => id === articleId);
  return (
    // Another article opens in this screen, which starts again from its top.
    <Screen key={articleId} query={query} header={<StackHeader title={t('common:tabs.advice')} />}>
      <QueryState query={query} skeleton={<SkeletonCard lineCount={8} />}>
        {(articles) =>
          article ? (
            <>
              <ArticleContent article={article} updatedAt={article.updatedAt} />
              <RelatedArticles article={article} articles={articles} />
            </>
          ) : (
            <EmptyState icon={BookX} title={t('missing.title')} message={t('missing.message')}>
              <Button label={t('missing.action')} onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
