import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import { ArticleCard } from '../components/article-card';
import { useCuratedArticles } from '../data/article-queries';

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const navigation = useNavigation();
  const articlesQuery = useCuratedArticles();
  return (
    <ListScreen
      query={articlesQuery}
      header={<TabHeader title={t('common:tabs.articles')} />}
      footer={
        !articlesQuery.isLoadingError && (
          <Button
            icon={Plus}
            label={t('articles.create')}
            onPress={() => navigation.navigate('ArticleEditor', {})}
          />
        )
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item: article }) => (
        <ArticleCard
          article={article}
          onPress={() => navigation.navigate('ArticleEditor', { article })}
        />
      )}
      empty={
        <EmptyState
          icon={BookOpen}
          title={t('articles.empty.title')}
          message={t('articles.empty.message')}
        />
      }
    />
  );
}
