import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { CategoryCard } from './category-card';

interface RelatedArticlesProps {
  readonly article: Schemas['Article'];
  readonly articles: readonly Schemas['Article'][];
}

/** The other articles in the category of `article`. Renders nothing without any. */
export function RelatedArticles({ article, articles }: RelatedArticlesProps): ReactElement | null {
  const { t } = useTranslation('advice');
  const related = articles.filter(
    ({ id, category }) => category === article.category && id !== article.id,
  );
  if (related.length === 0) {
    return null;
  }
  return (
    <Section title={t('readNext')}>
      <CategoryCard category={article.category} articles={related} />
    </Section>
  );
}
